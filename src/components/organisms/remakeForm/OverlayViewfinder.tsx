import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { PickedPhoto, ViewfinderHandle } from '@adapters/photos';
import { Tag } from '@components/atomic/Tag';
import { Touchable } from '@components/atomic/Touchable';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { FramedPhoto } from '@components/molecules/FramedPhoto';
import { SliderRow } from '@components/molecules/SliderRow';
import type { Attempt } from '@domain/entities';
import { fitPaneWidth, getPaneSize } from '@domain/geometry';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { useAdapters } from '@hooks/useServices';
import { useToday } from '@hooks/useToday';
import { layout } from '@styles/layout';
import { GUTTER, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';
import { formatAttemptLabel } from '@translations/dateLabels';

const INITIAL_OPACITY = 0.45;
const OPACITY_RANGE = { min: 0, max: 0.9, step: 0.15 };
const SHUTTER_SIZE = 76;

interface OverlayViewfinderProps {
  reference: Attempt;
  onCapture(photo: PickedPhoto): void;
}

/**
 * The viewfinder is the 3:4 frame, and the reference lies over it as it is lined up in that frame.
 * A photo that matches the overlay therefore matches the reference with the default alignment.
 */
export function OverlayViewfinder({ reference, onCapture }: OverlayViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { Viewfinder } = useAdapters();
  const today = useToday();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [stageSize, handleStageLayout] = useMeasuredSize();
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing'>('starting');
  const [error, setError] = useState<unknown>(null);
  const [settledOpacity, setSettledOpacity] = useState(INITIAL_OPACITY);
  const opacity = useSharedValue(INITIAL_OPACITY);
  const overlayStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const frameWidth = stageSize && fitPaneWidth(stageSize);

  function capturePhoto(): void {
    setStatus('capturing');
    viewfinderRef.current?.takePhoto().then(onCapture, (captureError: unknown) => {
      setError(captureError);
      setStatus('ready');
    });
  }

  return (
    <>
      <View onLayout={handleStageLayout} style={styles.stage}>
        {frameWidth !== null && (
          <View style={getPaneSize(frameWidth)}>
            <Viewfinder
              ref={viewfinderRef}
              style={StyleSheet.absoluteFill}
              onReady={() => setStatus('ready')}
              onError={setError}
            />
            <Animated.View style={overlayStyle}>
              <FramedPhoto remake={reference} width={frameWidth} />
            </Animated.View>
            <View style={styles.caption}>
              <Tag tone='onPhoto' label={formatAttemptLabel(reference, today)} />
            </View>
          </View>
        )}
      </View>
      <View style={styles.controls}>
        {error !== null && (
          <ErrorNotice error={error} message={t('remakeForm.overlayCamera.failed')} />
        )}
        <SliderRow
          label={t('remakeForm.overlayCamera.opacity')}
          value={settledOpacity}
          range={OPACITY_RANGE}
          onSlide={value => opacity.set(value)}
          onCommit={value => {
            opacity.set(value);
            setSettledOpacity(value);
          }}
        />
        <Touchable
          aria-label={t('remakeForm.overlayCamera.shutter')}
          disabled={status !== 'ready'}
          onPress={capturePhoto}
          style={[styles.shutter, { borderColor: colors.onSurface }]}
        >
          <View style={[styles.shutterDisc, { backgroundColor: colors.onSurface }]} />
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { ...layout.center, flex: 1, overflow: 'hidden' },
  caption: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  controls: { padding: GUTTER, paddingTop: SPACING.sm, gap: SPACING.sm },
  shutter: {
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADII.pill,
  },
  shutterDisc: { flex: 1, borderRadius: RADII.pill },
});
