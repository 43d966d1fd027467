import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Attempt, Comparison, Remake } from '@domain/entities';
import {
  ATTEMPT_PAGE_SIZE,
  loadAttempt,
  loadAttemptPage,
  loadComparison,
  loadPreviousAttempt,
} from '@services/log/comparisonService';
import {
  confirmRemakeDeletion,
  deleteRemake,
  undoRemakeDeletion,
  updateRemake,
  type RemakeChanges,
} from '@services/log/remakeService';
import { showSnackbar } from '@stores/snackbarStore';

import { useKitchen } from './useKitchen';

function getComparisonKey(remakeId: string): string[] {
  return ['log', 'comparison', remakeId];
}

export function useComparison(remakeId: string): UseQueryResult<Comparison | null> {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: getComparisonKey(remakeId),
    queryFn: () => loadComparison(kitchen, remakeId),
  });
}

export function useAttempt(remakeId: string | null): UseQueryResult<Attempt | null> {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: ['log', 'attempt', remakeId],
    queryFn: () => loadAttempt(kitchen, remakeId),
  });
}

export function usePreviousAttempt(
  remake: Pick<Remake, 'id' | 'dishId' | 'cookedOn' | 'createdAt'>
): UseQueryResult<Attempt | null> {
  const kitchen = useKitchen();
  const { id, dishId, cookedOn, createdAt } = remake;
  return useQuery({
    queryKey: ['log', 'previousAttempt', dishId, cookedOn, createdAt, id],
    queryFn: () => loadPreviousAttempt(kitchen, dishId, { cookedOn, createdAt, id }),
  });
}

/** A dish's attempts, newest first, page by page. */
export function useDishAttempts(dishId: string): UseInfiniteQueryResult<Attempt[]> {
  const kitchen = useKitchen();
  return useInfiniteQuery({
    queryKey: ['log', 'dishAttempts', dishId],
    queryFn: ({ pageParam }) => loadAttemptPage(kitchen, dishId, pageParam),
    initialPageParam: null as Attempt | null,
    getNextPageParam: page => page[ATTEMPT_PAGE_SIZE - 1],
    select: data => data.pages.flat(),
  });
}

export function useUpdateRemake(
  remakeId: string
): UseMutationResult<Attempt, Error, (current: Remake) => RemakeChanges> {
  const kitchen = useKitchen();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (getChanges: (current: Remake) => RemakeChanges) =>
      updateRemake(kitchen, remakeId, getChanges),
    // The refetch queues behind the other screens' reads; Twin Frame shows the edit before it.
    onSuccess(remake) {
      queryClient.setQueryData<Comparison | null>(
        getComparisonKey(remakeId),
        comparison => comparison && { ...comparison, remake }
      );
    },
  });
}

/** Deletes a remake by id and offers Undo in the snackbar. */
export function useDeleteRemake(): UseMutationResult<void, Error, string> {
  const kitchen = useKitchen();
  const { t } = useTranslation();
  const undo = useMutation({ mutationFn: (id: string) => undoRemakeDeletion(kitchen, id) });
  const confirm = useMutation({ mutationFn: (id: string) => confirmRemakeDeletion(kitchen, id) });
  return useMutation({
    mutationFn: (remakeId: string) => deleteRemake(kitchen, remakeId),
    onSuccess: (_result, remakeId) =>
      showSnackbar({
        text: t('common.remakeDeleted'),
        action: { label: t('common.undo'), onPress: () => undo.mutate(remakeId) },
        onExpire: () => confirm.mutate(remakeId),
      }),
  });
}
