import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const surface = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return <View style={[styles.card, surface, isPadded && styles.padded, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
