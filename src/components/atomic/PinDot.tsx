import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PinMetrics } from '@domain/pinLabelLayout';
import { useAppTheme } from '@styles/theme';

const PIN_DOT_SIZE = 16;
export const PIN_METRICS: PinMetrics = { dotRadius: PIN_DOT_SIZE / 2, gap: 4 };

export function PinDot(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.dot, { backgroundColor: colors.pin, borderColor: colors.photoLabel }]} />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: PIN_DOT_SIZE,
    height: PIN_DOT_SIZE,
    borderRadius: PIN_DOT_SIZE / 2,
    borderWidth: 2.5,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  },
});
