import { AppError } from '@domain/AppError';
import type { Point, Size } from '@domain/geometry';
import { layoutPinLabels, type Rectangle } from '@domain/pinLabelLayout';
import { layoutPinLegend } from '@domain/pinLegendLayout';
import { i18n } from '@translations/i18n';

import type { Drawing } from './Drawing';
import { fitText, type TextBlock } from './textBlock';

interface PanePin {
  /** The dot's center, relative to the pane. */
  anchor: Point;
  label: string;
}

/** Lengths are in layout units. */
interface PinStyle {
  fontSize: number;
  dotRadius: number;
  /** Numbers the dots and lists the labels along the pane's edges, instead of beside the dots. */
  isLegend: boolean;
  mayCoverDots?: boolean;
}

interface PinMarks {
  style: PinStyle;
  labels: { text: TextBlock; bounds: Rectangle }[];
}

/** In order of preference. The last fits 12 labels as wide as the pane. */
const PIN_STYLES: PinStyle[] = [
  { fontSize: 34, dotRadius: 20, isLegend: false },
  { fontSize: 29, dotRadius: 17, isLegend: false },
  { fontSize: 24, dotRadius: 14, isLegend: false },
  { fontSize: 26, dotRadius: 19, isLegend: true },
  { fontSize: 19, dotRadius: 16, isLegend: true },
  { fontSize: 16, dotRadius: 14, isLegend: true, mayCoverDots: true },
];
/** Of the pane's area; smaller text is preferred to a legend that hides more of the photo. */
const MAX_LEGEND_AREA_FRACTION = 0.3;
/** In multiples of the font size. */
const PROPORTIONS = { gap: 0.28, labelHeight: 1.72, labelPadding: 0.62 };

/** Returns null when the labels do not fit in `style`. */
function positionLabels(
  requests: { anchor: Point; size: Size }[],
  pane: Size,
  { fontSize, dotRadius, isLegend, mayCoverDots }: PinStyle
): Rectangle[] | null {
  const gap = PROPORTIONS.gap * fontSize;
  if (!isLegend) {
    const labels = layoutPinLabels(requests, pane, { dotRadius, gap });
    return labels.some(label => label.isOverlapping) ? null : labels;
  }
  const area = requests.reduce((sum, { size }) => sum + size.width * size.height, 0);
  if (!mayCoverDots && area > MAX_LEGEND_AREA_FRACTION * pane.width * pane.height) {
    return null;
  }
  const labelWidths = requests.map(({ size }) => size.width);
  const labelHeight = PROPORTIONS.labelHeight * fontSize;
  const dots = mayCoverDots ? [] : requests.map(({ anchor }) => anchor);
  return layoutPinLegend({ labelWidths, labelHeight, dots, dotRadius, gap }, pane);
}

function measureLabels(drawing: Drawing, pins: PanePin[], pane: Size, style: PinStyle) {
  const { fontSize, isLegend } = style;
  const padding = PROPORTIONS.labelPadding * fontSize;
  const height = PROPORTIONS.labelHeight * fontSize;
  const width = Math.floor(pane.width - 2 * (PROPORTIONS.gap * fontSize + padding));
  const textStyle = { font: 'bodyBold', fontSize, color: 'onPhotoLabel' } as const;

  return pins.map(({ anchor, label }, index) => {
    const content = isLegend ? i18n.t('images.numberedPin', { number: index + 1, label }) : label;
    const text = fitText(drawing, content, textStyle, { width, height });
    return { anchor, text, size: { width: text.width + 2 * padding, height } };
  });
}

/** The screen collapses crowded labels to dots that open on a tap; an image must show them all. */
export function layoutPinMarks(drawing: Drawing, pins: PanePin[], pane: Size): PinMarks {
  for (const style of PIN_STYLES) {
    const requests = measureLabels(drawing, pins, pane, style);
    const positions = positionLabels(requests, pane, style);
    if (positions) {
      const labels = requests.map(({ text }, index) => ({ text, bounds: positions[index]! }));
      return { style, labels };
    }
  }
  throw new AppError('render_failed', `${pins.length} labels do not fit a pane ${pane.width} wide`);
}
