import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import type { Choice } from '@domain/merge/conflicts';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface VersionOptionProps {
  choice: Choice;
  selectedChoice: Choice | null;
  onSelect(choice: Choice): void;
  style?: StyleProp<ViewStyle>;
  /** The version's content. */
  children?: ReactNode;
}

export function VersionOption({
  choice,
  selectedChoice,
  onSelect,
  style,
  children,
}: VersionOptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isSelected = choice === selectedChoice;
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  const borderColor = isSelected ? colors.primary : colors.outlineVariant;
  return (
    <Touchable
      role='radio'
      aria-checked={isSelected}
      onPress={() => onSelect(choice)}
      style={[styles.option, { borderColor }, style]}
    >
      <View style={styles.header}>
        <AppIcon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={20} color={color} />
        <AppText variant='labelMedium' color={color} style={layout.shrink}>
          {t(`sync.conflict.${choice}`)}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.field, borderWidth: 2 },
  header: { ...layout.row, gap: 6 },
});
