import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { DevServerClient, FaultMode } from '../devServerClient';
import { ChoiceChips } from './ChoiceChips';
import { ErrorText } from './ErrorText';
import { PanelSection } from './PanelSection';

const FAULT_LABELS: Record<FaultMode, string> = {
  none: 'None',
  timeout: 'Timeout',
  unauthorized: '401',
  paymentRequired: '402',
  serverError: '500',
};

export function FaultSection({ devServer }: { devServer: DevServerClient }): ReactElement {
  const fault = useQuery({ queryKey: ['fault'], queryFn: () => devServer.getFault() });
  const setFault = useMutation({
    mutationFn: (mode: FaultMode) => devServer.setFault(mode),
    onSuccess: () => fault.refetch(),
  });
  return (
    <PanelSection title='Server fault'>
      <ChoiceChips labels={FAULT_LABELS} selectedValue={fault.data} onSelect={setFault.mutate} />
      <ErrorText error={setFault.error ?? fault.error} />
    </PanelSection>
  );
}
