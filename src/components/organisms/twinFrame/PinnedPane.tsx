import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { AppText } from '@components/atomic/AppText';
import { PinLayer } from '@components/organisms/pins/PinLayer';
import type { Attempt } from '@domain/entities';
import type { Crop } from '@domain/geometry';
import type { GhostPin } from '@domain/pins';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { Pane } from './Pane';
import { formatPaneLabel, type PaneRole } from './paneLabels';

interface PinnedPaneProps {
  role: PaneRole;
  attempt: Attempt;
  ghosts?: GhostPin[];
  liveCrop: DerivedValue<Crop>;
  committedCrop: Crop;
  width: number;
  collapsesLabels: boolean;
}

/** A pane with read-only pins. A tap on a pin opens its label and stove note. */
export function PinnedPane({
  role,
  attempt,
  ghosts = [],
  liveCrop,
  committedCrop,
  width,
  collapsesLabels,
}: PinnedPaneProps): ReactElement {
  const { colors } = useAppTheme();
  const [openPinId, setOpenPinId] = useState<string | null>(null);
  const note = [...attempt.pins, ...ghosts].find(pin => pin.id === openPinId)?.note;
  const togglePin = ({ id }: { id: string }) => setOpenPinId(id === openPinId ? null : id);
  const { photo, alignment } = attempt;
  return (
    <Pane
      photo={photo}
      alignment={alignment}
      crop={liveCrop}
      width={width}
      label={formatPaneLabel(role, attempt)}
    >
      <PinLayer
        pins={attempt.pins}
        ghosts={ghosts}
        view={{ source: { photo, alignment }, liveCrop, committedCrop, paneWidth: width }}
        selectedPinId={openPinId}
        collapsesLabels={collapsesLabels}
        onPressPin={togglePin}
        onPressGhost={togglePin}
      />
      {note && (
        <View style={[styles.note, { backgroundColor: colors.photoScrim }]}>
          <AppText variant='bodySmall' color='onPhotoScrim' numberOfLines={6}>
            {note}
          </AppText>
        </View>
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.small,
    pointerEvents: 'none',
  },
});
