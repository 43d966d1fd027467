import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { PlazaRulesDialog } from '@components/dialogs/PlazaRulesDialog';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { FormTextField } from '@components/molecules/FormTextField';
import { InlineNotice } from '@components/molecules/InlineNotice';
import { CompositePreview } from '@components/organisms/images/CompositePreview';
import type { Comparison } from '@domain/entities';
import { TEXT_LIMITS } from '@domain/text';
import { useCompositePreview } from '@hooks/useImagePreview';
import { useIsOnline } from '@hooks/useIsOnline';
import { useAcceptPlazaRules, useSaveCaptionDraft, type PostDraft } from '@hooks/usePosting';
import { useAdapters } from '@hooks/useServices';
import { postFormSchema } from '@schemas/postSchema';
import { layout } from '@styles/layout';
import { getPostErrorMessage } from '@translations/plazaLabels';

interface PostContent {
  caption: string;
  jpegBytes: Uint8Array;
}

interface PostFormProps {
  comparison: Comparison;
  draft: PostDraft;
  isPublishing: boolean;
  error: Error | null;
  onSubmit(content: PostContent): void;
}

export function PostForm({
  comparison,
  draft,
  isPublishing,
  error,
  onSubmit,
}: PostFormProps): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const preview = useCompositePreview(comparison);
  const saveCaption = useSaveCaptionDraft(comparison.remake.id);
  const acceptRules = useAcceptPlazaRules();
  const [contentAwaitingRules, setContentAwaitingRules] = useState<PostContent | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(postFormSchema),
    defaultValues: { caption: draft.caption },
  });

  function submitCaption({ caption }: { caption: string }): void {
    if (!preview.data) {
      return;
    }
    Keyboard.dismiss();
    const content = { caption, jpegBytes: preview.data.jpegBytes };
    if (draft.hasAcceptedRules || acceptRules.isSuccess) {
      onSubmit(content);
    } else {
      setContentAwaitingRules(content);
    }
  }

  return (
    <>
      {/* With the preview, the keyboard would cover the caption and the button. */}
      {!isKeyboardVisible && <CompositePreview comparison={comparison} />}
      <FormTextField
        control={control}
        name='caption'
        label={t('plaza.post.caption')}
        hint={t('plaza.post.captionHint')}
        placeholder={t('plaza.post.captionPlaceholder')}
        maxLength={TEXT_LIMITS.caption}
        minLineCount={2}
        multiline
        submitBehavior='blurAndSubmit'
        returnKeyType='done'
        readOnly={isPublishing}
        isInSheet
        onChange={event => saveCaption.mutate(event.nativeEvent.text)}
      />
      {!isOnline && <InlineNotice icon='cloud-off-outline' message={t('plaza.post.offline')} />}
      {isOnline && error && (
        <ErrorNotice
          error={error}
          message={getPostErrorMessage(error, adapters.getCurrentTime())}
        />
      )}
      <PillButton
        label={t(isPublishing ? 'plaza.post.pending' : 'plaza.post.confirm')}
        isLoading={isPublishing}
        isDisabled={!isOnline || !preview.data}
        onPress={() => void handleSubmit(submitCaption)()}
      />
      <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.centerText}>
        {t('plaza.post.footnote')}
      </AppText>
      {contentAwaitingRules && (
        <PlazaRulesDialog
          onAccept={() => {
            setContentAwaitingRules(null);
            acceptRules.mutate(undefined, { onSuccess: () => onSubmit(contentAwaitingRules) });
          }}
          onCancel={() => setContentAwaitingRules(null)}
        />
      )}
    </>
  );
}
