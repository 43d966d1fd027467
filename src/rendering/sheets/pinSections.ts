import type { Attempt, Pin } from '@domain/entities';
import { clamp, getPaneSize, mapPhotoToPane } from '@domain/geometry';
import { filterPinsInCrop } from '@domain/pins';
import { SHEET_METRICS } from '@styles/sheetStyles';
import { i18n } from '@translations/i18n';

import {
  createEqualRow,
  createOptionalText,
  createRow,
  createStack,
  createText,
  createUnbreakableStack,
  getColumnWidth,
  type PaneNode,
  type SheetNode,
} from './sheetNodes';

const COLUMN_COUNT = 3;
const COLUMN_GAP = 14;
const MARKER_GAP = 5;

/** The remake's pane with a number on each pin inside the crop. */
export function layoutPinnedPane(remake: Attempt, width: number): PaneNode {
  const { height } = getPaneSize(width);
  const radius = SHEET_METRICS.markerSize / 2;
  const markers = filterPinsInCrop(remake.pins, remake, remake.crop).map(pin => {
    const point = mapPhotoToPane(pin, remake, remake.crop);
    return {
      pinNumber: remake.pins.indexOf(pin) + 1,
      x: clamp(point.x * width, radius, width - radius),
      y: clamp(point.y * height, radius, height - radius),
    };
  });
  return { kind: 'pane', remake, crop: remake.crop, width, markers };
}

function layoutLegendEntry(remake: Attempt, pin: Pin, width: number): SheetNode {
  const { markerSize } = SHEET_METRICS;
  const isInCrop = filterPinsInCrop([pin], remake, remake.crop).length > 0;
  const remarks = [
    isInCrop ? null : i18n.t('exportFiles.pages.pinOutsideCrop'),
    pin.voiceFileName && i18n.t('exportFiles.pages.pinHasVoiceNote'),
  ];
  const text = createStack(0, [
    createText('pinLabel', pin.label),
    createOptionalText('caption', pin.note),
    createOptionalText('accentCaption', remarks.filter(Boolean).join(' · ')),
  ]);
  return createRow(MARKER_GAP, [
    { width: markerSize, content: { kind: 'marker', pinNumber: remake.pins.indexOf(pin) + 1 } },
    { width: width - markerSize - MARKER_GAP, content: text },
  ]);
}

/** The numbered pins with their stove notes, in rows that a page break does not split. */
export function layoutPinLegend(remake: Attempt, width: number): SheetNode | null {
  const columnWidth = getColumnWidth(width, COLUMN_COUNT, COLUMN_GAP);
  const entries = remake.pins.map(pin => layoutLegendEntry(remake, pin, columnWidth));
  const rows: SheetNode[] = [];
  for (let start = 0; start < entries.length; start += COLUMN_COUNT) {
    const cells = Array.from(
      { length: COLUMN_COUNT },
      (_, index) => entries[start + index] ?? null
    );
    rows.push(createUnbreakableStack(0, [createEqualRow(width, COLUMN_GAP, cells)]));
  }
  return rows.length > 0 ? createStack(8, rows) : null;
}
