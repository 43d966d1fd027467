import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton, Text, useTheme } from 'react-native-paper';

interface OverlaySheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Covers the app as the system's own sheets do. */
export function OverlaySheet({ title, onClose, children }: OverlaySheetProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.overlay}>
      <Pressable aria-hidden focusable={false} style={styles.backdrop} onPress={onClose} />
      <View
        role='dialog'
        aria-label={title}
        style={[styles.sheet, { backgroundColor: colors.background }]}
      >
        <View style={styles.header}>
          <Text variant='titleMedium' numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <IconButton icon='close' accessibilityLabel='Close' onPress={onClose} />
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.55)' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '92%',
    paddingBottom: 16,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 8, paddingLeft: 16 },
  title: { flex: 1 },
});
