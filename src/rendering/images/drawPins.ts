import type { SkPaint } from '@shopify/react-native-skia';
import { BlurStyle } from '@shopify/react-native-skia/lib/module/skia/types';

import type { Remake } from '@domain/entities';
import { convertPaneToPixels, getPaneSize, mapPhotoToPane } from '@domain/geometry';
import { filterPinsInCrop } from '@domain/pins';

import { createPaint, drawPill, type Drawing } from './Drawing';
import type { Pane } from './drawPane';
import { layoutPinMarks } from './layoutPinMarks';
import { layoutText } from './textBlock';

const SHADOW = { offsetY: 2, blurSigma: 3, opacity: 0.45 };

function createShadowPaint(drawing: Drawing): SkPaint {
  const { skia } = drawing.graphics;
  const paint = createPaint(drawing, 'onPhotoLabel');
  paint.setAlphaf(SHADOW.opacity);
  // Not tracked: despite its type, the native MaskFilter has no `dispose`.
  paint.setMaskFilter(skia.MaskFilter.MakeBlur(BlurStyle.Normal, SHADOW.blurSigma, true));
  return paint;
}

/** Draws the dots and labels of the pins that are inside the pane's crop, and never their notes. */
export function drawPins(drawing: Drawing, remake: Remake, pane: Pane): void {
  const { canvas } = drawing;
  const paneSize = getPaneSize(pane.width);
  const pins = filterPinsInCrop(remake.pins, remake, pane.crop).map(pin => ({
    label: pin.label,
    anchor: convertPaneToPixels(mapPhotoToPane(pin, remake, pane.crop), pane.width),
  }));
  const { style, labels } = layoutPinMarks(drawing, pins, paneSize);
  const { dotRadius, isLegend } = style;
  const shadowPaint = createShadowPaint(drawing);
  const labelPaint = createPaint(drawing, 'photoLabel');
  // White digits need the darker orange for contrast.
  const dotPaint = createPaint(drawing, isLegend ? 'secondary' : 'pin');
  const numberStyle = {
    font: 'bodyBold',
    fontSize: 1.1 * dotRadius,
    color: 'onSecondary',
  } as const;

  canvas.save();
  canvas.translate(pane.x, pane.y);
  for (const { bounds, text } of labels) {
    drawPill(drawing, { ...bounds, y: bounds.y + SHADOW.offsetY }, shadowPaint);
    drawPill(drawing, bounds, labelPaint);
    text.drawCentered({ x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 });
  }
  for (const [index, { anchor }] of pins.entries()) {
    canvas.drawCircle(anchor.x, anchor.y + SHADOW.offsetY, dotRadius, shadowPaint);
    canvas.drawCircle(anchor.x, anchor.y, dotRadius, labelPaint);
    canvas.drawCircle(anchor.x, anchor.y, dotRadius * (isLegend ? 0.85 : 0.7), dotPaint);
    if (isLegend) {
      layoutText(drawing, String(index + 1), numberStyle).drawCentered(anchor);
    }
  }
  canvas.restore();
}
