import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Tag } from '@components/atomic/Tag';
import { Touchable } from '@components/atomic/Touchable';
import type { Comparison } from '@domain/entities';
import {
  CENTER,
  clampPoint,
  fitPaneWidth,
  FULL_CROP,
  getContainingAlignment,
  getPaneSize,
  isInUnitSquare,
  mapPaneToPhoto,
  mapPhotoToPane,
  type Point,
} from '@domain/geometry';
import { filterPinsInCrop } from '@domain/pins';
import { useGhostPins } from '@hooks/useGhostPins';
import { useMeasuredSize } from '@hooks/useMeasuredSize';
import { usePinEditor } from '@hooks/usePinEditor';
import { usePinLabels } from '@hooks/usePinLabels';
import { layout } from '@styles/layout';
import { MIN_TOUCH_SIZE } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { PinCanvas } from './PinCanvas';
import { PinEditorHeader } from './PinEditorHeader';
import { PinFormPanel } from './PinFormPanel';
import { PinListPanel } from './PinListPanel';

/** The form's usual height. The photo keeps its size when the form grows over it. */
const MIN_PANEL_HEIGHT = 186;

interface PinEditorViewProps {
  comparison: Comparison;
  initialPinId: string | undefined;
}

export function PinEditorView({ comparison, initialPinId }: PinEditorViewProps): ReactElement {
  const { remake, reference } = comparison;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const editor = usePinEditor(remake, initialPinId);
  const ghosts = useGhostPins(comparison);
  const labels = usePinLabels();
  const [size, handleLayout] = useMeasuredSize();
  const [requestsWholePhoto, setRequestsWholePhoto] = useState(false);

  const { photo } = remake;
  const { draft, initialPin } = editor.form;
  const isOpenPinOutsideCrop =
    initialPin !== null && !isInUnitSquare(mapPhotoToPane(initialPin, remake, remake.crop));
  const showsWholePhoto = requestsWholePhoto || isOpenPinOutsideCrop;
  const crop = showsWholePhoto ? FULL_CROP : remake.crop;
  const source = {
    photo,
    alignment: showsWholePhoto ? getContainingAlignment(photo) : remake.alignment,
  };
  const hiddenPinCount = editor.pins.length - filterPinsInCrop(editor.pins, source, crop).length;

  function nudgeDraft(delta: Point): void {
    if (draft) {
      const { x, y } = mapPhotoToPane(draft, source, crop);
      editor.form.move(
        mapPaneToPhoto(clampPoint({ x: x + delta.x, y: y + delta.y }), source, crop)
      );
    }
  }

  const paneBounds = size && {
    width: size.width,
    height: size.height - insets.bottom - MIN_PANEL_HEIGHT,
  };
  const paneWidth = paneBounds ? fitPaneWidth(paneBounds) : 0;
  const panelHeight = size ? size.height - getPaneSize(paneWidth).height : 0;
  const maxPanelHeight = (size?.height ?? 0) - Math.max(0, keyboardHeight - insets.bottom);
  const panel = { backgroundColor: colors.surface, paddingBottom: insets.bottom };

  return (
    <>
      <PinEditorHeader editor={editor} ghosts={ghosts} />
      <View onLayout={handleLayout} style={styles.body}>
        {size && (
          <>
            <PinCanvas
              editor={editor}
              source={source}
              crop={crop}
              ghosts={ghosts.drawn}
              width={paneWidth}
            />
            {(hiddenPinCount > 0 || showsWholePhoto) && !isOpenPinOutsideCrop && (
              <Touchable
                onPress={() => setRequestsWholePhoto(!showsWholePhoto)}
                style={styles.cropNotice}
              >
                <Tag
                  tone='onPhoto'
                  icon={showsWholePhoto ? 'crop' : 'arrow-expand-all'}
                  label={
                    showsWholePhoto
                      ? t('pins.showCrop')
                      : t('pins.outsideCrop', { pinCount: hiddenPinCount })
                  }
                />
              </Touchable>
            )}
            <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.panelAnchor}>
              {draft ? (
                <View
                  style={[
                    panel,
                    { minHeight: Math.min(panelHeight, maxPanelHeight), maxHeight: maxPanelHeight },
                  ]}
                >
                  <PinFormPanel
                    key={draft.id}
                    editor={editor}
                    labels={labels}
                    onNudge={nudgeDraft}
                  />
                </View>
              ) : (
                <View style={[panel, { height: panelHeight }]}>
                  <PinListPanel
                    editor={editor}
                    ghosts={ghosts.listed}
                    reference={reference}
                    onAddPin={() => void editor.dropPin(mapPaneToPhoto(CENTER, source, crop))}
                  />
                </View>
              )}
            </KeyboardStickyView>
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { ...layout.fill, alignItems: 'center' },
  cropNotice: { position: 'absolute', top: 0, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  panelAnchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
