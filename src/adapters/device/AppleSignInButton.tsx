import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT } from '@styles/metrics';

import type { AppleSignIn } from '../system';

export function AppleSignInButton({
  isDark,
  onPress,
}: ComponentProps<AppleSignIn['Button']>): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={BUTTON_HEIGHT / 2}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: BUTTON_HEIGHT },
});
