import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { PIN_METRICS } from '@components/atomic/PinDot';
import type { Pin } from '@domain/entities';
import {
  convertPaneToPixels,
  getPaneSize,
  mapPhotoToPane,
  type Point,
  type Size,
} from '@domain/geometry';
import { layoutPinLabels, type Rectangle } from '@domain/pinLabelLayout';
import { filterPinsInCrop, type GhostPin } from '@domain/pins';

import { PinMarker, type PaneView } from './PinMarker';

const UNMEASURED_SIZE = { width: 0, height: 0 };

interface PinLayerProps {
  pins: Pin[];
  ghosts: GhostPin[];
  view: PaneView;
  /** This pin's label is always shown. */
  selectedPinId: string | null;
  /** Collapses every label to its dot. Otherwise only labels without a free position collapse. */
  collapsesLabels?: boolean;
  onPressPin(pin: Pin): void;
  onPressGhost(ghost: GhostPin): void;
  onMovePin?(pin: Pin, position: Point): void;
}

/** Draws pins and ghosts over a pane, with their labels inside it and clear of each other. */
export function PinLayer({
  pins,
  ghosts,
  view,
  selectedPinId,
  collapsesLabels = false,
  onPressPin,
  onPressGhost,
  onMovePin,
}: PinLayerProps): ReactElement {
  const { source, committedCrop, paneWidth } = view;
  const [labelSizes, setLabelSizes] = useState<Record<string, Size>>({});

  const shownPins = filterPinsInCrop(pins, source, committedCrop);
  const shownGhosts = filterPinsInCrop(ghosts, source, committedCrop);
  const requests = [...shownPins, ...shownGhosts].map(pin => ({
    pinId: pin.id,
    anchor: convertPaneToPixels(mapPhotoToPane(pin, source, committedCrop), paneWidth),
    size: labelSizes[pin.id] ?? UNMEASURED_SIZE,
  }));
  const layouts = layoutPinLabels(requests, getPaneSize(paneWidth), PIN_METRICS);

  function getLabelBounds(pinId: string): Rectangle | null {
    const index = requests.findIndex(request => request.pinId === pinId);
    const anchor = requests[index]?.anchor;
    const label = layouts[index];
    const isCollapsed = (collapsesLabels || label?.isOverlapping) && pinId !== selectedPinId;
    return anchor && label && label.width > 0 && !isCollapsed
      ? { ...label, x: label.x - anchor.x, y: label.y - anchor.y }
      : null;
  }

  function recordLabelSize(pinId: string, event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setLabelSizes(sizes =>
      width === 0 || (sizes[pinId]?.width === width && sizes[pinId].height === height)
        ? sizes
        : { ...sizes, [pinId]: { width, height } }
    );
  }

  const getSharedProps = (pin: Pin) => ({
    pin,
    view,
    isSelected: pin.id === selectedPinId,
    labelBounds: getLabelBounds(pin.id),
    onLabelLayout: (event: LayoutChangeEvent) => recordLabelSize(pin.id, event),
  });

  return (
    <View style={styles.layer}>
      {shownGhosts.map(ghost => (
        <PinMarker
          key={ghost.id}
          {...getSharedProps(ghost)}
          isGhost
          onPress={() => onPressGhost(ghost)}
        />
      ))}
      {shownPins.map(pin => (
        <PinMarker
          key={pin.id}
          {...getSharedProps(pin)}
          isGhost={false}
          onPress={() => onPressPin(pin)}
          onMove={onMovePin && (position => onMovePin(pin, position))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, zIndex: 0, pointerEvents: 'box-none' },
});
