import { LIGHT_COLORS } from './colors';

/** The look of the PDFs and of their previews. Lengths are in points. */

export interface SheetTextStyle {
  font: 'heading' | 'body' | 'bodyBold';
  fontSize: number;
  lineHeight: number;
  color: string;
}

function defineText(
  font: SheetTextStyle['font'],
  fontSize: number,
  lineHeight: number,
  color: keyof typeof LIGHT_COLORS = 'onSurface'
): SheetTextStyle {
  return { font, fontSize, lineHeight, color: LIGHT_COLORS[color] };
}

export const SHEET_TEXT_STYLES = {
  title: defineText('heading', 30, 37),
  subtitle: defineText('body', 11, 16, 'onSurfaceVariant'),
  wordmark: defineText('heading', 10, 16, 'onSurfaceVariant'),
  heading: defineText('heading', 13, 18),
  accentHeading: defineText('heading', 13, 18, 'primary'),
  quote: defineText('body', 14, 20),
  value: defineText('heading', 15, 20),
  accentValue: defineText('heading', 15, 20, 'secondary'),
  body: defineText('body', 10, 15),
  label: defineText('bodyBold', 10, 15),
  /** As high as a marker, so that the two line up. */
  pinLabel: defineText('bodyBold', 10, 18),
  accentLabel: defineText('bodyBold', 10, 15, 'secondary'),
  caption: defineText('body', 9, 13, 'onSurfaceVariant'),
  accentCaption: defineText('body', 9, 13, 'secondary'),
  boldCaption: defineText('bodyBold', 9, 13),
};

export type SheetTextVariant = keyof typeof SHEET_TEXT_STYLES;

export const SHEET_COLORS = {
  paper: LIGHT_COLORS.surface,
  rule: LIGHT_COLORS.outlineVariant,
  blank: LIGHT_COLORS.surfaceVariant,
  removedText: LIGHT_COLORS.onSurfaceVariant,
  addedText: LIGHT_COLORS.secondary,
  marker: LIGHT_COLORS.photoLabel,
  markerBorder: LIGHT_COLORS.pin,
  onMarker: LIGHT_COLORS.onPhotoLabel,
};

export const SHEET_METRICS = {
  ruleWidth: 0.75,
  paneRadius: 5,
  markerSize: 18,
  markerBorderWidth: 1.5,
  markerFontSize: 9,
};
