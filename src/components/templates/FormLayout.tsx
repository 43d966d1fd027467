import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { layout } from '@styles/layout';
import { GUTTER, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface FormLayoutProps {
  /** The submit button and its notices. It stays above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolling fields inside a `Screen`. The caret stays above the keyboard and the footer. */
export function FormLayout({ footer, children }: FormLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useMeasuredSize();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(footerSize?.height ?? 0) + SPACING.xl}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={handleFooterLayout}
          style={[styles.footer, { backgroundColor: colors.background }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.scrollContent, flexGrow: 1 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md, gap: SPACING.md },
});
