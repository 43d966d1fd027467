import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface PickerFieldProps {
  label: string;
  value: string;
  leading?: ReactNode;
  onPress(): void;
}

/** Looks like a text field and opens a picker. Two share a row while their values fit. */
export function PickerField({ label, value, leading, onPress }: PickerFieldProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {leading}
      <View style={styles.texts}>
        <AppText variant='bodySmall' color='onSurfaceVariant'>
          {label}
        </AppText>
        <AppText>{value}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    ...layout.row,
    flexGrow: 1,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADII.field,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  texts: { flexShrink: 1, gap: 2 },
});
