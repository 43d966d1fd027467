import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@styles/colors';
import { MIN_TOUCH_SIZE, RADII } from '@styles/metrics';

import { AppIcon, type IconName } from './AppIcon';
import { Touchable } from './Touchable';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Makes the control a switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconAction({
  icon,
  label,
  onPress,
  color,
  isChecked,
  isDisabled,
  style,
}: IconActionProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      isChecked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.action, style]}
    >
      <AppIcon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
