import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@components/atomic/AppText';
import { IconAction } from '@components/atomic/IconAction';
import { useBackButton } from '@hooks/useBackButton';
import { useModalOverlay } from '@hooks/useModalOverlay';
import { layout } from '@styles/layout';
import { GUTTER, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface SheetProps {
  title: string;
  /** Called when the user dismisses the sheet; the parent then stops rendering it. */
  onClose(): void;
  /** False while work runs that must not be interrupted. */
  isDismissible?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is rendered. It is drawn above the navigator, so its
 * content has the kitchen, the theme and `navigation.navigate`, but no context of the screen.
 */
export function Sheet({
  title,
  onClose,
  isDismissible = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const topInset = insets.top + SPACING.lg;

  const requestClose = () => isDismissible && onClose();

  useEffect(() => modalRef.current?.present(), []);
  useBackButton(requestClose);
  useModalOverlay();

  function handleDismiss(): void {
    // The library also reports the closing that follows an unmount, when the ref is null.
    if (modalRef.current) {
      onClose();
    }
  }

  const renderBackdrop = (props: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      pressBehavior={isDismissible ? 'close' : 'none'}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
  const renderBackground = ({ style }: BottomSheetBackgroundProps) => (
    <View style={[style, styles.background, { backgroundColor: theme.colors.surface }]} />
  );
  const renderHandle = () => (
    <View style={[styles.handle, { backgroundColor: theme.colors.outlineVariant }]} />
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior='push'
      topInset={topInset}
      maxDynamicContentSize={windowHeight - topInset}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior='restore'
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={renderBackground}
      handleComponent={renderHandle}
    >
      <ThemeProvider theme={theme}>
        <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
          <View
            role='dialog'
            aria-modal
            onAccessibilityEscape={requestClose}
            aria-label={title}
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            <View style={styles.header}>
              <AppText role='heading' variant='titleLarge' style={layout.fill}>
                {title}
              </AppText>
              <IconAction
                icon='close'
                color='onSurfaceVariant'
                label={t('common.close')}
                isDisabled={!isDismissible}
                onPress={onClose}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </ThemeProvider>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, marginTop: 10 },
  content: { ...layout.column, paddingHorizontal: GUTTER, gap: SPACING.md },
  header: { ...layout.row, marginRight: -10, marginBottom: -SPACING.xs },
});
