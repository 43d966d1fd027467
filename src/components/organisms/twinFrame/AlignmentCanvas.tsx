import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Comparison } from '@domain/entities';
import { FULL_CROP, getPaneSize, type Alignment } from '@domain/geometry';
import { useAlignmentGesture } from '@hooks/useAlignmentGesture';
import type { LiveValue } from '@hooks/useLiveValue';
import { layout } from '@styles/layout';
import { RADII } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { Pane } from './Pane';

interface AlignmentCanvasProps {
  comparison: Comparison;
  alignment: LiveValue<Alignment>;
  opacity: SharedValue<number>;
  width: number;
}

/** The remake, translucent over the reference; or alone, under a ring to center the plate in. */
export function AlignmentCanvas({
  comparison: { remake, reference },
  alignment,
  opacity,
  width,
}: AlignmentCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const gesture = useAlignmentGesture(alignment, remake.photo, width);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role='img'
        aria-label={t('twinFrame.alignment.area')}
        style={[styles.frame, getPaneSize(width), { backgroundColor: colors.surface }]}
      >
        {reference && (
          <Pane
            photo={reference.photo}
            alignment={reference.alignment}
            crop={FULL_CROP}
            width={width}
          />
        )}
        <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
          <Pane
            photo={remake.photo}
            alignment={alignment.live}
            crop={FULL_CROP}
            width={width}
            isTransparent
          />
        </Animated.View>
        {!reference && <View style={[styles.ring, { borderColor: colors.photoLabel }]} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { ...layout.center, overflow: 'hidden', borderRadius: RADII.card },
  ring: {
    width: '88%',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
