import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PickedPhoto } from '@adapters/photos';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import type { Attempt } from '@domain/entities';
import { useBackButton } from '@hooks/useBackButton';
import { useModalOverlay } from '@hooks/useModalOverlay';
import { layout } from '@styles/layout';
import { DARK_THEME } from '@styles/theme';

import { OverlayViewfinder } from './OverlayViewfinder';

interface OverlayCameraProps {
  reference: Attempt;
  onCapture(photo: PickedPhoto): void;
  onClose(): void;
}

/** A dark, full-screen camera that is open while it is rendered. */
export function OverlayCamera({ reference, onCapture, onClose }: OverlayCameraProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const title = t('remakeForm.photo.matchReference');
  useBackButton(onClose);
  useModalOverlay();
  return (
    <Portal theme={DARK_THEME}>
      <StatusBar style='light' />
      <View
        role='dialog'
        aria-modal
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        aria-label={title}
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={[layout.fill, layout.column]}>
          <ScreenHeader
            exit='close'
            title={title}
            subtitle={t('remakeForm.overlayCamera.hint')}
            onExit={onClose}
          />
          <OverlayViewfinder reference={reference} onCapture={onCapture} />
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: DARK_THEME.colors.background },
});
