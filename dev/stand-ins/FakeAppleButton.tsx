import fullIconFont from '@mdi/font/fonts/materialdesignicons-webfont.ttf';
import { useFonts } from 'expo-font';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import type { AppleSignIn } from '@adapters/system';

const APPLE_GLYPH = '\u{F0035}';
const LABEL = 'Sign in with Apple';

export function FakeAppleButton({
  isDark,
  onPress,
}: ComponentProps<AppleSignIn['Button']>): ReactElement {
  const [isFontLoaded] = useFonts({ MaterialDesignIcons: fullIconFont });
  const [backgroundColor, color] = isDark ? ['white', 'black'] : ['black', 'white'];
  return (
    <Pressable
      role='button'
      aria-label={LABEL}
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      {isFontLoaded && (
        <Text aria-hidden style={[styles.logo, { color }]}>
          {APPLE_GLYPH}
        </Text>
      )}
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
  logo: { fontFamily: 'MaterialDesignIcons', fontSize: 22 },
  label: { fontSize: 16 },
});
