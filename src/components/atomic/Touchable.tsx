import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Makes the control a switch. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({
  isChecked,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
