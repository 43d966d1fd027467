import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { PostForm } from '@components/organisms/plaza/PostForm';
import { ReferenceRequiredNotice } from '@components/organisms/plaza/ReferenceRequiredNotice';
import type { Comparison } from '@domain/entities';
import { usePostDraft, usePublishPost } from '@hooks/usePosting';
import type { Snapshot } from '@hooks/useSnapshotList';
import { showSnackbar } from '@stores/snackbarStore';

import { Sheet } from './Sheet';

interface PostSheetProps {
  comparison: Comparison;
  onClose(): void;
}

export function PostSheet({ comparison, onClose }: PostSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = usePostDraft(comparison.remake.id);
  const publish = usePublishPost();

  function handlePublished(snapshot: Snapshot, post: { caption: string }): void {
    // After a lost reply, the server returns the post as it was first sent.
    const isCaptionCurrent = snapshot.caption === post.caption;
    onClose();
    showSnackbar({
      text: t(isCaptionCurrent ? 'plaza.post.success' : 'plaza.post.alreadyPosted'),
      action: {
        label: t('plaza.post.view'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Plaza' }, { pop: true }),
      },
    });
  }

  if (!comparison.reference) {
    return (
      <Sheet title={t('plaza.post.needsReferenceTitle')} onClose={onClose}>
        <ReferenceRequiredNotice remake={comparison.remake} onDismiss={onClose} />
      </Sheet>
    );
  }
  // The draft is one local read; waiting for it lets the sheet open at its final height.
  if (draft.isPending) {
    return null;
  }
  return (
    <Sheet title={t('plaza.post.title')} isDismissible={!publish.isPending} onClose={onClose}>
      {draft.data ? (
        <PostForm
          comparison={comparison}
          draft={draft.data}
          isPublishing={publish.isPending}
          error={publish.error}
          onSubmit={post => publish.mutate({ ...post, comparison }, { onSuccess: handlePublished })}
        />
      ) : (
        <ErrorNotice error={draft.error} onRetry={() => void draft.refetch()} />
      )}
    </Sheet>
  );
}
