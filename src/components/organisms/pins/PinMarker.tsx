import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PIN_METRICS, PinDot } from '@components/atomic/PinDot';
import { PinLabel } from '@components/atomic/PinLabel';
import type { Pin } from '@domain/entities';
import {
  clampPoint,
  convertPaneToPixels,
  convertPixelsToPane,
  getPaneSize,
  mapPaneToPhoto,
  mapPhotoToPane,
  type AlignedPhoto,
  type Crop,
  type Point,
} from '@domain/geometry';
import { followAnchor, type Rectangle } from '@domain/pinLabelLayout';
import { GHOST_PIN_OPACITY } from '@domain/pins';
import { layout } from '@styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

/** How a pane shows its photo. Labels are laid out for `committedCrop`, and dots follow `liveCrop`. */
export interface PaneView {
  source: AlignedPhoto;
  liveCrop: DerivedValue<Crop>;
  committedCrop: Crop;
  paneWidth: number;
}

const LONG_PRESS_MS = 350;
const MIN_DRAG_DISTANCE = 4;

interface PinMarkerProps {
  pin: Pin;
  view: PaneView;
  isGhost: boolean;
  isSelected: boolean;
  /** Relative to the dot's center; null hides the label. */
  labelBounds: Rectangle | null;
  onLabelLayout: (event: LayoutChangeEvent) => void;
  /** Called on a tap and on a long press. */
  onPress: () => void;
  /** Makes the pin draggable. Called once, on release, with a position in photo space. */
  onMove?: (position: Point) => void;
}

export function PinMarker({
  pin,
  view: { source, liveCrop, paneWidth },
  isGhost,
  isSelected,
  labelBounds,
  onLabelLayout,
  onPress,
  onMove,
}: PinMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { x, y } = pin;
  const position = useSharedValue({ x, y });
  useEffect(() => position.set({ x, y }), [position, x, y]);

  const anchor = useDerivedValue(() =>
    convertPaneToPixels(mapPhotoToPane(position.get(), source, liveCrop.get()), paneWidth)
  );
  const dotPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: anchor.get().x }, { translateY: anchor.get().y }],
  }));
  const labelPosition = useAnimatedStyle(() => {
    const origin = labelBounds
      ? followAnchor(anchor.get(), labelBounds, getPaneSize(paneWidth), PIN_METRICS)
      : anchor.get();
    return { transform: [{ translateX: origin.x }, { translateY: origin.y }] };
  });

  function handlePress(): void {
    'worklet';
    scheduleOnRN(onPress);
  }

  // A gesture attaches to one view, so the dot and the label each get their own.
  function createGesture(target: 'dot' | 'label'): ComposedGesture {
    const drag = Gesture.Pan()
      .withTestId(`${onMove ? 'drag' : 'fixed'}-${pin.id}-${target}`)
      .enabled(onMove !== undefined)
      .minDistance(MIN_DRAG_DISTANCE)
      .onChange(({ changeX, changeY }) => {
        'worklet';
        const from = mapPhotoToPane(position.get(), source, liveCrop.get());
        const change = convertPixelsToPane({ x: changeX, y: changeY }, paneWidth);
        const to = clampPoint({ x: from.x + change.x, y: from.y + change.y });
        position.set(clampPoint(mapPaneToPhoto(to, source, liveCrop.get())));
      })
      .onEnd(() => {
        'worklet';
        if (onMove) {
          scheduleOnRN(onMove, position.get());
        }
      });
    const longPress = Gesture.LongPress().minDuration(LONG_PRESS_MS).onStart(handlePress);
    return Gesture.Race(drag, longPress, Gesture.Tap().onStart(handlePress));
  }

  const label = pin.label || t('pins.newPin');
  const opacity = isGhost && !isSelected ? GHOST_PIN_OPACITY : 1;
  return (
    <>
      <GestureDetector gesture={createGesture('dot')}>
        <Animated.View
          accessible
          role='button'
          aria-label={t(isGhost ? 'pins.ghostLabel' : 'pins.pinLabel', { label })}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={() => onPress()}
          style={[
            styles.dot,
            { opacity, borderColor: isSelected ? colors.photoLabel : 'transparent' },
            isSelected && styles.selectedDot,
            dotPosition,
          ]}
        >
          <PinDot />
        </Animated.View>
      </GestureDetector>
      {pin.label !== '' && (
        <GestureDetector gesture={createGesture('label')}>
          <Animated.View
            aria-hidden
            onLayout={onLabelLayout}
            style={[
              styles.label,
              { maxWidth: paneWidth - SPACING.xl },
              isSelected && styles.selectedLabel,
              labelBounds ? { opacity } : styles.hiddenLabel,
              labelPosition,
            ]}
          >
            <PinLabel label={pin.label} hasVoiceNote={!isGhost && pin.voiceFileName !== null} />
          </Animated.View>
        </GestureDetector>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    ...layout.center,
    position: 'absolute',
    left: -MIN_TOUCH_SIZE / 2,
    top: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1.5,
  },
  selectedDot: { backgroundColor: 'rgba(255, 255, 255, 0.25)' },
  label: { position: 'absolute', left: 0, top: 0 },
  selectedLabel: { zIndex: 1 },
  hiddenLabel: { opacity: 0, pointerEvents: 'none' },
});
