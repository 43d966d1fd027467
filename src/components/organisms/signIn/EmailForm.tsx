import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { FormTextField } from '@components/molecules/FormTextField';
import { useAdapters } from '@hooks/useServices';
import { useSendSignInMail, useSignInWithApple } from '@hooks/useSignIn';
import { emailFormSchema } from '@schemas/signInSchemas';
import { layout } from '@styles/layout';
import { BUTTON_HEIGHT, COMPACT_TEXT_SCALE, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { LegalAgreement } from './LegalAgreement';
import { MailErrorNotice } from './MailErrorNotice';
import { SignInArtwork } from './SignInArtwork';
import { SignInNotice } from './SignInNotice';

interface EmailFormProps {
  initialEmail: string;
  onMailSent(email: string): void;
}

export function EmailForm({ initialEmail, onMailSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useAppTheme();
  const { appleSignIn } = useAdapters();
  const sendMail = useSendSignInMail();
  const signInWithApple = useSignInWithApple();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = () =>
    void handleSubmit(({ email }) =>
      sendMail.mutate(email, { onSuccess: () => onMailSent(email) })
    )();

  function startAppleSignIn(): void {
    if (!signInWithApple.isPending) {
      sendMail.reset();
      signInWithApple.mutate();
    }
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={BUTTON_HEIGHT + SPACING.xxl}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
    >
      <View style={styles.hero}>
        <SignInArtwork />
        <AppText role='heading' variant='displaySmall' maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
          {t('common.appName')}
        </AppText>
        <AppText variant='bodyLarge' color='onSurfaceVariant' style={layout.centerText}>
          {t('signIn.tagline')}
        </AppText>
      </View>
      {sendMail.isError ? (
        <MailErrorNotice
          error={sendMail.error}
          onRetry={submitForm}
          onEnterCode={() => onMailSent(sendMail.variables)}
        />
      ) : (
        <SignInNotice />
      )}
      <FormTextField
        control={control}
        name='email'
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='send'
        onSubmitEditing={submitForm}
      />
      <PillButton
        label={t('signIn.sendLink')}
        isLoading={sendMail.isPending}
        onPress={submitForm}
      />
      {appleSignIn && <appleSignIn.Button isDark={dark} onPress={startAppleSignIn} />}
      <LegalAgreement />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.scrollContent, flexGrow: 1, paddingBottom: SPACING.md },
  hero: { ...layout.center, flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.md },
});
