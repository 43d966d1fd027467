import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const PANE_GAP = 2;

export function getPairedPaneWidth(pairWidth: number): number {
  return (pairWidth - PANE_GAP) / 2;
}

interface PanePairProps {
  /** The reference's pane, then the remake's. */
  children: ReactNode;
}

export function PanePair({ children }: PanePairProps): ReactElement {
  return <View style={styles.pair}>{children}</View>;
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', justifyContent: 'center', gap: PANE_GAP },
});
