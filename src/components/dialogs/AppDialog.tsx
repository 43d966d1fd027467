import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { AppText } from '@components/atomic/AppText';
import { GUTTER, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface AppDialogProps {
  title: string;
  message?: string;
  /** Called on a tap outside and on Android's back button. */
  onDismiss(): void;
  children?: ReactNode;
  /** Buttons, stacked with the main one first. */
  actions: ReactNode;
}

/** A dialog that is open while it is rendered. */
export function AppDialog({
  title,
  message,
  onDismiss,
  children,
  actions,
}: AppDialogProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        style={styles.overlay}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView role='dialog' aria-label={title} contentContainerStyle={styles.content}>
          <AppText role='heading' variant='headlineSmall'>
            {title}
          </AppText>
          {message && <AppText color='onSurfaceVariant'>{message}</AppText>}
          {children}
          <View style={styles.actions}>{actions}</View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', padding: GUTTER },
  dialog: { width: '100%', maxWidth: 400, maxHeight: '100%', borderRadius: RADII.sheet },
  content: { padding: SPACING.xl, gap: SPACING.md },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
