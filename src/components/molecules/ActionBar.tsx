import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@styles/metrics';

interface ActionBarProps {
  /** Buttons that share the row; give each the style `ACTION_BAR_ITEM`. */
  children: ReactNode;
}

/** Shares the row in proportion to the labels, and wraps when large text does not fit. */
export const ACTION_BAR_ITEM = { flexGrow: 1, maxWidth: '100%' } as const;

/** The buttons at the bottom of a screen. */
export function ActionBar({ children }: ActionBarProps): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
});
