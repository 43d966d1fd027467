import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { IconAction } from '@components/atomic/IconAction';
import type { Attempt, Comparison } from '@domain/entities';
import { CENTER, fitPaneWidth, FULL_CROP, nestCrop, resizeCrop, type Size } from '@domain/geometry';
import type { GhostPin } from '@domain/pins';
import { useCropGesture } from '@hooks/useCropGesture';
import { useLiveValue } from '@hooks/useLiveValue';
import { GUTTER, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { EmptyReferencePane } from './EmptyReferencePane';
import { FlipView } from './FlipView';
import { HeightGuide } from './HeightGuide';
import { PaneCaptions } from './PaneCaptions';
import type { PaneRole } from './paneLabels';
import { getPairedPaneWidth, PanePair } from './PanePair';
import { PaneTag } from './PaneTag';
import { PinnedPane } from './PinnedPane';
import { WipeView } from './WipeView';

export const COMPARISON_MODES = ['sideBySide', 'wipe', 'flip'] as const;
export type ComparisonMode = (typeof COMPARISON_MODES)[number];

/** On a short phone the tools scroll out of view rather than shrink the photo below this. */
const MIN_STACKED_HEIGHT = 340;
const BUTTON_ZOOM_CROP = resizeCrop(FULL_CROP, 0.5, CENTER);

interface ComparisonStageProps {
  comparison: Comparison;
  mode: ComparisonMode;
  ghosts: GhostPin[];
  showsHeightGuide: boolean;
  hasOtherAttempts: boolean;
  /** The space for the photos. */
  bounds: Size;
  onPickReference(): void;
}

/** Both photos in the chosen mode. Pinch and pan inspect them together and store nothing. */
export function ComparisonStage({
  comparison,
  mode,
  ghosts,
  showsHeightGuide,
  hasOtherAttempts,
  bounds,
  onPickReference,
}: ComparisonStageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { remake, reference } = comparison;
  const { crop } = remake;
  const isStacked = reference !== null && mode !== 'sideBySide';
  const paneWidth = isStacked
    ? fitPaneWidth({
        width: bounds.width - 2 * GUTTER,
        height: Math.max(bounds.height, MIN_STACKED_HEIGHT),
      })
    : getPairedPaneWidth(bounds.width);

  // The viewport is a second crop, inside the saved one.
  const viewport = useLiveValue(FULL_CROP);
  const liveViewport = viewport.live;
  const liveCrop = useDerivedValue(() => nestCrop(crop, liveViewport.get()));
  const isZoomed = viewport.committed.w < 1;
  const gesture = useCropGesture(viewport, { paneWidth, isPanEnabled: isZoomed });

  const renderPane = (role: PaneRole, attempt: Attempt) => (
    <View key={attempt.id}>
      <PinnedPane
        role={role}
        attempt={attempt}
        ghosts={role === 'remake' ? ghosts : []}
        liveCrop={liveCrop}
        committedCrop={nestCrop(crop, viewport.committed)}
        width={paneWidth}
        // The divider would cut through labels.
        collapsesLabels={isStacked && mode === 'wipe'}
      />
      {isStacked && (
        <PaneTag
          role={role}
          paneWidth={paneWidth}
          attempt={attempt}
          onPickReference={onPickReference}
        />
      )}
    </View>
  );
  const remakePane = renderPane('remake', remake);
  const referencePane = reference ? (
    renderPane('reference', reference)
  ) : (
    <EmptyReferencePane
      width={paneWidth}
      hasOtherAttempts={hasOtherAttempts}
      onPress={onPickReference}
    />
  );
  const zoomButton = (
    <IconAction
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      label={t(isZoomed ? 'twinFrame.zoomOut' : 'twinFrame.zoomIn')}
      color={isStacked ? 'onPhotoScrim' : 'onSurfaceVariant'}
      onPress={() => viewport.commitValue(isZoomed ? FULL_CROP : BUTTON_ZOOM_CROP)}
      style={
        isStacked ? [styles.floatingZoom, { backgroundColor: colors.photoScrim }] : styles.zoom
      }
    />
  );

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={isStacked ? styles.stacked : styles.paired}>
          {!isStacked && (
            <PanePair>
              {referencePane}
              {remakePane}
            </PanePair>
          )}
          {isStacked && mode === 'wipe' && (
            <WipeView referencePane={referencePane} remakePane={remakePane} paneWidth={paneWidth} />
          )}
          {isStacked && mode === 'flip' && (
            <FlipView referencePane={referencePane} remakePane={remakePane} />
          )}
          {showsHeightGuide && <HeightGuide paneWidth={paneWidth} />}
          {isStacked && zoomButton}
        </View>
      </GestureDetector>
      {!isStacked && (
        <PaneCaptions
          comparison={comparison}
          onPickReference={hasOtherAttempts ? onPickReference : null}
        >
          {zoomButton}
        </PaneCaptions>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paired: { overflow: 'hidden' },
  stacked: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADII.card },
  zoom: { marginRight: SPACING.xs },
  floatingZoom: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
