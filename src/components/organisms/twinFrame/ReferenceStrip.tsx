import type { ReactElement } from 'react';

import type { Comparison } from '@domain/entities';
import { usePreviousAttempt, useUpdateRemake } from '@hooks/useRemake';

import { AttemptPicker } from './AttemptPicker';

interface ReferenceStripProps {
  comparison: Comparison;
}

/** Changes the reference in place, so that the cook can step through the attempts. */
export function ReferenceStrip({ comparison }: ReferenceStripProps): ReactElement {
  const { dish, remake, reference } = comparison;
  const previous = usePreviousAttempt(remake);
  const updateRemake = useUpdateRemake(remake.id);
  return (
    <AttemptPicker
      dish={dish}
      selectedRemakeId={reference?.id ?? null}
      excludedRemakeId={remake.id}
      previousRemakeId={previous.data?.id}
      onSelect={attempt => updateRemake.mutate(() => ({ referenceRemakeId: attempt.id }))}
    />
  );
}
