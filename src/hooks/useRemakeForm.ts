import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';

import type { CalendarDate } from '@domain/calendarDates';
import type { Attempt } from '@domain/entities';
import {
  getUnsavedRemakeCursor,
  listPrefilledFields,
  type RemakeFormState,
  type RemakeFormTarget,
  type RemakeFormValues,
  type ValidRemakeFormValues,
} from '@domain/remakeForm';
import { loadAttempt } from '@services/log/comparisonService';
import {
  loadDefaultReference,
  loadRemakeFormState,
  saveRemakeForm,
} from '@services/log/remakeFormService';

import { useKitchen } from './useKitchen';
import { usePreviousAttempt } from './useRemake';
import { DRAFTS_KEY } from './useRemakeDraft';

export type RemakeFormApi = UseFormReturn<RemakeFormValues, unknown, ValidRemakeFormValues>;

/** Read each time the form opens, and not again while it is open: its key has no change topic. */
export function useRemakeFormState(
  target: RemakeFormTarget
): UseQueryResult<RemakeFormState | null> {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: ['remakeFormState', target],
    queryFn: () => loadRemakeFormState(kitchen, target),
    gcTime: 0,
  });
}

/** Returns the attempt before the edited remake, or before a new one cooked on `cookedOn`. */
export function usePreviousFormAttempt(
  { dish, remake }: RemakeFormState,
  cookedOn: CalendarDate
): UseQueryResult<Attempt | null> {
  const remakeKey = remake ?? getUnsavedRemakeCursor(cookedOn);
  return usePreviousAttempt({ ...remakeKey, dishId: dish.id });
}

/** Resolves to the remake's id. */
export function useSaveRemakeForm(
  state: RemakeFormState
): UseMutationResult<string, Error, ValidRemakeFormValues> {
  const kitchen = useKitchen();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn: (values: ValidRemakeFormValues) => saveRemakeForm(kitchen, state, values),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: DRAFTS_KEY }),
  });
}

export interface LinkedFieldSetters {
  setCookedOn(cookedOn: CalendarDate): void;
  setReference(reference: Attempt | null): void;
}

/**
 * In a new remake, the default reference follows the date, and notes that the cook has not
 * touched follow the reference. In an edit, each field changes alone.
 */
export function useLinkedFieldSetters(
  { getValues, setValue }: RemakeFormApi,
  { dish, remake }: RemakeFormState
): LinkedFieldSetters {
  const kitchen = useKitchen();

  async function replaceReference(reference: Attempt | null): Promise<void> {
    const oldReference = await loadAttempt(kitchen, getValues('referenceRemakeId'));
    setValue('referenceRemakeId', reference?.id ?? null);
    for (const field of remake ? [] : listPrefilledFields(getValues(), oldReference)) {
      setValue(field, reference?.[field] ?? '');
    }
  }

  const { mutate: setReference } = useMutation({
    mutationFn(reference: Attempt | null) {
      setValue('isReferenceChosen', true);
      return replaceReference(reference);
    },
  });
  const { mutate: setCookedOn } = useMutation({
    async mutationFn(cookedOn: CalendarDate) {
      setValue('cookedOn', cookedOn);
      if (!getValues('isReferenceChosen')) {
        await replaceReference(await loadDefaultReference(kitchen, dish, cookedOn));
      }
    },
  });
  return { setCookedOn, setReference };
}
