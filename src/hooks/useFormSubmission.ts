import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

interface FormSubmission<Values> {
  submit(values: Values): void;
  /** Stays true after a success, while the screen leaves. */
  isSaving: boolean;
}

/**
 * Saves a form once, however often its button is tapped. `onSaved` gets the record's id after a
 * render with `isSaving`, so a leave confirmation that depends on it is already off.
 */
export function useFormSubmission<Values>(
  save: UseMutationResult<string, Error, Values>,
  onSaved: (recordId: string) => void
): FormSubmission<Values> {
  // A second tap can arrive before the render that shows the first one's progress.
  const isSubmittedRef = useRef(false);
  const handleSaved = useEffectEvent(onSaved);

  useEffect(() => {
    if (save.data) {
      handleSaved(save.data);
    }
  }, [save.data]);

  return {
    submit(values) {
      if (!isSubmittedRef.current) {
        isSubmittedRef.current = true;
        save.mutate(values, { onError: () => (isSubmittedRef.current = false) });
      }
    },
    isSaving: save.isPending || save.isSuccess,
  };
}
