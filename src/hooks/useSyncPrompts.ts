import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Choices } from '@domain/merge/conflicts';
import { loadConflictingRecords, type ConflictingRecord } from '@services/sync/conflictService';
import { dismissNotices, loadNotices } from '@services/sync/noticeService';
import type { SyncNotice } from '@services/sync/syncSettings';
import { postponeConflicts, postponedConflictStore } from '@stores/postponedConflictStore';

import { useKitchen } from './useKitchen';

const NOTICES_KEY = ['log', 'syncNotices'];

/** The next record to ask about. `postpone` closes the dialog for every waiting record. */
export function useNextConflict(): { record: ConflictingRecord | null; postpone(): void } {
  const kitchen = useKitchen();
  const postponedIds = useStore(postponedConflictStore, state => state.recordIds);
  const { data: records = [] } = useQuery({
    queryKey: ['log', 'syncConflicts'],
    queryFn: () => loadConflictingRecords(kitchen),
  });
  return {
    record: records.find(({ id }) => !postponedIds.includes(id)) ?? null,
    postpone: () => postponeConflicts(records.map(({ id }) => id)),
  };
}

export function useResolveConflict(
  record: ConflictingRecord
): UseMutationResult<void, Error, Choices> {
  return useMutation({ mutationFn: (choices: Choices) => record.resolve(choices) });
}

export function useNextSyncNotice(): SyncNotice | null {
  const kitchen = useKitchen();
  const { data } = useQuery({ queryKey: NOTICES_KEY, queryFn: () => loadNotices(kitchen) });
  return data?.[0] ?? null;
}

/** Takes the id of the notice's dish. */
export function useDismissSyncNotice(): UseMutationResult<void, Error, string> {
  const kitchen = useKitchen();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (dishId: string) => dismissNotices(kitchen, dishId),
    // Closed first, so that a full disk cannot keep the dialog open.
    onMutate: dishId =>
      queryClient.setQueryData<SyncNotice[]>(NOTICES_KEY, notices =>
        notices?.filter(notice => notice.dishId !== dishId)
      ),
  });
}
