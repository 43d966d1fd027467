import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { PillButton } from '@components/atomic/PillButton';
import { Pane } from '@components/organisms/twinFrame/Pane';
import type { Photo } from '@domain/entities';
import {
  clamp,
  convertPaneToPixels,
  convertPixelsToPane,
  mapPaneToPhoto,
  mapPhotoToPane,
  type Alignment,
  type Crop,
} from '@domain/geometry';
import type { GhostPin } from '@domain/pins';
import type { PinEditor } from '@hooks/usePinEditor';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/metrics';

import { PinLayer } from './PinLayer';

const ADOPT_BUTTON_WIDTH = 104;

interface PinCanvasProps {
  editor: PinEditor;
  source: { photo: Photo; alignment: Alignment };
  crop: Crop;
  ghosts: GhostPin[];
  width: number;
}

/** The photo on which pins are dropped and dragged, and ghosts adopted. */
export function PinCanvas({ editor, source, crop, ghosts, width }: PinCanvasProps): ReactElement {
  const { t } = useTranslation();
  const liveCrop = useDerivedValue(() => crop);
  const [selectedGhostId, setSelectedGhostId] = useState<string | null>(null);
  const selectedGhost = ghosts.find(ghost => ghost.id === selectedGhostId);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(pixels => {
      if (selectedGhost) {
        setSelectedGhostId(null);
      } else {
        void editor.dropPin(mapPaneToPhoto(convertPixelsToPane(pixels, width), source, crop));
      }
    });

  function renderAdoptButton(ghost: GhostPin): ReactElement {
    const panePoint = mapPhotoToPane(ghost, source, crop);
    const anchor = convertPaneToPixels(panePoint, width);
    const position = {
      left: clamp(anchor.x - SPACING.xl, SPACING.sm, width - ADOPT_BUTTON_WIDTH - SPACING.sm),
      top: panePoint.y < 0.75 ? anchor.y + SPACING.xl : anchor.y - SPACING.xl - MIN_TOUCH_SIZE,
    };
    return (
      <PillButton
        icon='plus'
        isCompact
        label={t('pins.adopt')}
        onPress={() => {
          setSelectedGhostId(null);
          void editor.adoptGhost(ghost);
        }}
        style={[styles.adopt, position]}
      />
    );
  }

  return (
    <Pane photo={source.photo} alignment={source.alignment} crop={crop} width={width}>
      <GestureDetector gesture={tap}>
        <View accessible role='img' aria-label={t('pins.canvas')} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <PinLayer
        pins={editor.pins}
        ghosts={ghosts}
        view={{ source, liveCrop, committedCrop: crop, paneWidth: width }}
        selectedPinId={selectedGhost?.id ?? editor.form.draft?.id ?? null}
        onPressPin={pin => {
          setSelectedGhostId(null);
          void editor.openPin(pin);
        }}
        onPressGhost={ghost => setSelectedGhostId(ghost.id)}
        onMovePin={(pin, position) => editor.movePin(pin, position)}
      />
      {selectedGhost && renderAdoptButton(selectedGhost)}
    </Pane>
  );
}

const styles = StyleSheet.create({
  adopt: {
    position: 'absolute',
    minWidth: ADOPT_BUTTON_WIDTH,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.35)',
  },
});
