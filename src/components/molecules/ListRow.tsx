import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Text at the right. */
  value?: string;
  trailing?: ReactNode;
  /** What a screen reader says for `trailing`. */
  trailingLabel?: string;
  /** Shows a chevron, for a row that opens another screen. */
  isLink?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  description,
  icon,
  value,
  trailing,
  trailingLabel,
  isLink,
  isDestructive,
  isDisabled,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <AppIcon name={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
      <View style={layout.fill}>
        <AppText color={isDestructive ? 'error' : 'onSurface'}>{title}</AppText>
        {description && (
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {description}
          </AppText>
        )}
      </View>
      {value && (
        <AppText variant='bodySmall' color='onSurfaceVariant' style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isSelected && <AppIcon name='check' color='primary' />}
      {isLink && <AppIcon name='chevron-right' color='onSurfaceVariant' />}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={[title, description, value, trailingLabel].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
});
