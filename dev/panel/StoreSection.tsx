import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DevTools } from '../createDevTools';
import type { PurchaseOutcome } from '../switches/switchStore';
import { ActionButton } from './ActionButton';
import { ChoiceChips } from './ChoiceChips';
import { PanelSection } from './PanelSection';

const OUTCOME_LABELS: Record<PurchaseOutcome, string> = {
  succeed: 'Succeeds',
  pending: 'Stays pending',
  cancel: 'Is cancelled',
  fail: 'Fails',
  unavailable: 'Store unavailable',
};

export function StoreSection({ tools: { switches, billing } }: { tools: DevTools }): ReactElement {
  const { purchaseOutcome } = useStore(switches);
  return (
    <PanelSection title='Next purchase'>
      <ChoiceChips
        labels={OUTCOME_LABELS}
        selectedValue={purchaseOutcome}
        onSelect={outcome => switches.setState({ purchaseOutcome: outcome })}
      />
      <ActionButton label='Approve pending now' onPress={() => billing.approvePendingPurchases()} />
      <ActionButton
        label='Approve pending for next launch'
        onPress={() => billing.approvePendingPurchases({ isAppClosed: true })}
      />
      <ActionButton label='Replay last purchase' onPress={() => billing.replayLastPurchase()} />
    </PanelSection>
  );
}
