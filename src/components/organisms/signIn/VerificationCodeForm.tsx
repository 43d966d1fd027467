import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { FormTextField } from '@components/molecules/FormTextField';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { FormLayout } from '@components/templates/FormLayout';
import { useBackButton } from '@hooks/useBackButton';
import { useCountdown } from '@hooks/useCountdown';
import { isProofRejected, useSendSignInMail, useSignInWithProof } from '@hooks/useSignIn';
import { verificationCodeFormSchema } from '@schemas/signInSchemas';
import { showSnackbar } from '@stores/snackbarStore';
import { layout } from '@styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { MailErrorNotice } from './MailErrorNotice';
import { SignInNotice } from './SignInNotice';

const RESEND_DELAY_SECONDS = 30;
/** On a shorter phone the badge would push the code field out of view. */
const MIN_HEIGHT_FOR_BADGE = 640;

interface VerificationCodeFormProps {
  email: string;
  onChangeEmail(): void;
}

export function VerificationCodeForm({
  email,
  onChangeEmail,
}: VerificationCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { height: windowHeight } = useWindowDimensions();
  const signIn = useSignInWithProof();
  const sendMail = useSendSignInMail();
  const { seconds, restart: restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(verificationCodeFormSchema),
    defaultValues: { verificationCode: '' },
  });
  const submitForm = () => void handleSubmit(values => signIn.mutate({ email, ...values }))();
  useBackButton(onChangeEmail);

  function resendMail(): void {
    signIn.reset();
    sendMail.mutate(email, {
      onSuccess() {
        restartCountdown();
        showSnackbar({ text: t('signIn.resent') });
      },
    });
  }

  return (
    <>
      <ScreenHeader onExit={onChangeEmail} />
      <FormLayout
        footer={
          <>
            {signIn.isError && (
              <ErrorNotice
                error={signIn.error}
                message={isProofRejected(signIn.error) ? t('signIn.codeRejected') : undefined}
              />
            )}
            <PillButton
              label={t('signIn.submitCode')}
              isLoading={signIn.isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        <View style={styles.hero}>
          {windowHeight >= MIN_HEIGHT_FOR_BADGE && (
            <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
              <AppIcon name='email-fast-outline' size={44} color='primary' />
            </View>
          )}
          <AppText role='heading' variant='headlineMedium' style={layout.centerText}>
            {t('signIn.sentTitle')}
          </AppText>
          <AppText color='onSurfaceVariant' style={styles.message}>
            {t('signIn.sentMessage', { email })}
          </AppText>
          <View style={styles.resend}>
            {seconds > 0 ? (
              <AppText variant='labelLarge' color='onSurfaceVariant'>
                {t('signIn.resendCountdown', { seconds })}
              </AppText>
            ) : (
              <PillButton
                variant='text'
                label={t('signIn.resend')}
                isLoading={sendMail.isPending}
                onPress={resendMail}
              />
            )}
          </View>
        </View>
        {sendMail.isError ? (
          <MailErrorNotice error={sendMail.error} onRetry={resendMail} />
        ) : (
          <SignInNotice />
        )}
        <AppText variant='bodySmall' color='onSurfaceVariant'>
          {t('signIn.codeHint')}
        </AppText>
        <FormTextField
          control={control}
          name='verificationCode'
          label={t('signIn.code')}
          placeholder={t('signIn.codePlaceholder')}
          autoComplete='one-time-code'
          autoCapitalize='characters'
          autoCorrect={false}
          enterKeyHint='go'
          onSubmitEditing={submitForm}
        />
      </FormLayout>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { ...layout.center, flexGrow: 1, gap: SPACING.md },
  badge: { ...layout.center, width: 96, height: 96, borderRadius: 48 },
  resend: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  message: { textAlign: 'center', width: '100%', maxWidth: 320 },
});
