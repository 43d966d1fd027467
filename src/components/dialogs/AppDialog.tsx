import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { AppText } from '@components/atomic/AppText';
import { useModalOverlay } from '@hooks/useModalOverlay';
import { layout } from '@styles/layout';
import { GUTTER, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

const MAX_WIDTH = 400;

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
  // Paper splits `width` and `maxWidth` between two views on iOS, so the width is computed.
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * GUTTER);
  useModalOverlay();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        style={styles.overlay}
        contentContainerStyle={[styles.dialog, { width, backgroundColor: colors.surface }]}
      >
        <View role='dialog' aria-label={title} style={layout.shrink}>
          <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
            <AppText role='heading' variant='headlineSmall'>
              {title}
            </AppText>
            {message && <AppText color='onSurfaceVariant'>{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', padding: GUTTER },
  dialog: { maxHeight: '100%', borderRadius: RADII.sheet },
  scroll: { flexGrow: 0 },
  content: { padding: SPACING.xl, paddingBottom: SPACING.sm, gap: SPACING.md },
  actions: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.md },
});
