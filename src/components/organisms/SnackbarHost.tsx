import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { expireSnackbar, runSnackbarAction, snackbarStore } from '@stores/snackbarStore';
import { layout } from '@styles/layout';
import { GUTTER, MIN_TOUCH_SIZE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 7000;
/** Clears the tab bar and a screen's bottom buttons. */
const BOTTOM_OFFSET = 84;

export function SnackbarHost(): ReactElement | null {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const message = useStore(snackbarStore, state => state.message);
  useAnnouncement(message?.text);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timeout = message.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(expireSnackbar, timeout);
    return () => clearTimeout(timer);
  }, [message]);

  // A message belongs to one session: its callbacks would use a closed database.
  useEffect(() => () => snackbarStore.setState({ message: null }), []);

  if (!message) {
    return null;
  }
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}>
        <AppText role='alert' color='inverseOnSurface' style={styles.text}>
          {message.text}
        </AppText>
        {message.action && (
          <Touchable onPress={runSnackbarAction} style={styles.action}>
            <AppText variant='labelLarge' color='inversePrimary'>
              {message.action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  snackbar: {
    ...layout.column,
    ...layout.row,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  text: { flex: 1, paddingVertical: 14 },
  action: { ...layout.center, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
