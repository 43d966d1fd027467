import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  blockSnapshotAuthor,
  deleteSnapshot,
  reportSnapshot,
  type ReportReason,
} from '@services/plaza/snapshotActions';
import { showSnackbar } from '@stores/snackbarStore';

import { useKitchen } from './useKitchen';
import type { SnapshotPages } from './useSnapshotList';

export type { ReportReason };

/** A mutation whose success takes the snapshot out of the list on screen at once. */
function useSnapshotRemoval<Variables = void>(
  snapshotId: string,
  successMessage: string,
  mutationFn: (variables: Variables) => Promise<void>
): UseMutationResult<void, Error, Variables> {
  const queryClient = useQueryClient();

  function removeSnapshot(data: SnapshotPages): SnapshotPages {
    const pages = data.pages.map(page => ({
      ...page,
      items: page.items.filter(snapshot => snapshot.id !== snapshotId),
    }));
    return { ...data, pages };
  }

  return useMutation({
    mutationFn,
    meta: { showsErrorInline: true },
    onSuccess() {
      queryClient.setQueriesData<SnapshotPages>(
        { queryKey: ['plaza'], type: 'active' },
        data => data && removeSnapshot(data)
      );
      showSnackbar({ text: successMessage });
    },
  });
}

export function useReportSnapshot(id: string): UseMutationResult<void, Error, ReportReason> {
  const kitchen = useKitchen();
  const { t } = useTranslation();
  return useSnapshotRemoval(id, t('plaza.report.success'), (reason: ReportReason) =>
    reportSnapshot(kitchen, id, reason)
  );
}

export function useBlockSnapshotAuthor(id: string): UseMutationResult<void, Error, void> {
  const kitchen = useKitchen();
  const { t } = useTranslation();
  return useSnapshotRemoval(id, t('plaza.block.success'), () => blockSnapshotAuthor(kitchen, id));
}

export function useDeleteSnapshot(id: string): UseMutationResult<void, Error, void> {
  const kitchen = useKitchen();
  const { t } = useTranslation();
  return useSnapshotRemoval(id, t('plaza.delete.success'), () => deleteSnapshot(kitchen, id));
}
