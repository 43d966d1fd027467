import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import type { AppleSignIn } from '@adapters/system';

const LABEL = 'Sign in with Apple';

export function FakeAppleButton({
  isDark,
  onPress,
}: ComponentProps<AppleSignIn['Button']>): ReactElement {
  const [backgroundColor, color] = isDark ? ['white', 'black'] : ['black', 'white'];
  return (
    <Pressable
      role='button'
      aria-label={LABEL}
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      <MaterialCommunityIcons name='apple' size={22} color={color} aria-hidden />
      <Text variant='labelLarge' style={[styles.label, { color }]}>
        {LABEL}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    height: 52,
    borderRadius: 26,
  },
  pressed: { opacity: 0.8 },
  label: { fontSize: 16 },
});
