import { useNavigation } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { RemakeFormState, RemakeFormValues } from '@domain/remakeForm';
import {
  deleteOrphanedDrafts,
  loadDraftSummaries,
  saveDraft,
  type DraftSummary,
} from '@services/log/draftService';
import { recoverInterruptedPick } from '@services/log/photoPickService';

import { useKitchen } from './useKitchen';

export const DRAFTS_KEY = ['log', 'drafts'];

/** Empty while loading. */
export function useDrafts(): DraftSummary[] {
  const kitchen = useKitchen();
  return useQuery({ queryKey: DRAFTS_KEY, queryFn: () => loadDraftSummaries(kitchen) }).data ?? [];
}

/** Stores the form's values as its draft. Storing the initial values deletes the draft. */
export function useSaveDraft(
  state: RemakeFormState
): UseMutationResult<void, Error, RemakeFormValues> {
  const kitchen = useKitchen();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsErrorInline: true },
    gcTime: 0,
    mutationFn: (values: RemakeFormValues) => saveDraft(kitchen, state, values),
    // A draft is no change of the log: emitting one would reload every list at each keystroke.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: DRAFTS_KEY }),
  });
}

/** Runs once a launch. Reopens the form whose photo pick was interrupted by a kill. */
export function useDraftRecovery(): void {
  const kitchen = useKitchen();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { mutate: recoverDrafts } = useMutation({
    async mutationFn() {
      await deleteOrphanedDrafts(kitchen);
      return recoverInterruptedPick(kitchen);
    },
    onSuccess(target) {
      if (target) {
        void queryClient.invalidateQueries({ queryKey: DRAFTS_KEY });
        navigation.navigate('RemakeForm', target);
      }
    },
  });
  useEffect(() => recoverDrafts(), [recoverDrafts]);
}
