import type { SkPaint } from '@shopify/react-native-skia';
import { BlurStyle } from '@shopify/react-native-skia/lib/module/skia/types';

import { getNearestPoint, layoutCallouts, type CalloutLayout } from '@domain/calloutLayout';
import type { Remake } from '@domain/entities';
import { getPaneSize, mapPhotoToPane, type Point, type Size } from '@domain/geometry';
import type { Rectangle } from '@domain/pinLabelLayout';
import { filterPinsInCrop } from '@domain/pins';

import { createPaint, type Drawing } from './Drawing';
import type { Pane } from './drawPane';
import { fitText, type TextBlock } from './textBlock';

interface PinMark {
  /** Relative to the pane, as `label` is. */
  anchor: Point;
  text: TextBlock;
  label: CalloutLayout;
}

/** In layout units. Labels shrink from the largest size until they have room. */
const FONT_SIZE = { max: 34, minAdjacent: 25, min: 16, step: 3 };
/** In multiples of the font size. */
const PROPORTIONS = { dotRadius: 0.58, gap: 0.24, labelHeight: 1.72, labelPadding: 0.62 };

function layoutPinMarks(
  drawing: Drawing,
  pins: { anchor: Point; label: string }[],
  paneSize: Size,
  fontSize: number
): { marks: PinMark[]; fontSize: number } {
  const gap = PROPORTIONS.gap * fontSize;
  const padding = PROPORTIONS.labelPadding * fontSize;
  const height = PROPORTIONS.labelHeight * fontSize;
  const textBounds = { width: Math.floor(paneSize.width - 2 * (gap + padding)), height };
  const style = { font: 'bodyBold', fontSize, color: 'onPhotoLabel' } as const;
  const requests = pins.map(({ anchor, label }) => {
    const text = fitText(drawing, label, style, textBounds);
    return { anchor, text, size: { width: text.width + 2 * padding, height } };
  });
  const marks = layoutCallouts(requests, paneSize, {
    dotRadius: PROPORTIONS.dotRadius * fontSize,
    gap,
  });

  const acceptedPositions =
    fontSize > FONT_SIZE.minAdjacent ? ['adjacent'] : ['adjacent', 'detached'];
  const hasRoom = marks.every(({ label }) => acceptedPositions.includes(label.position));
  return hasRoom || fontSize <= FONT_SIZE.min
    ? { marks, fontSize }
    : layoutPinMarks(drawing, pins, paneSize, fontSize - FONT_SIZE.step);
}

function createShadowPaint(drawing: Drawing): SkPaint {
  const paint = createPaint(drawing, 'onPhotoLabel');
  paint.setAlphaf(0.45);
  paint.setMaskFilter(
    drawing.track(drawing.graphics.skia.MaskFilter.MakeBlur(BlurStyle.Normal, 3, true))
  );
  return paint;
}

export function drawPill(drawing: Drawing, rectangle: Rectangle, paint: SkPaint): void {
  const radius = rectangle.height / 2;
  drawing.canvas.drawRRect({ rect: rectangle, rx: radius, ry: radius }, paint);
}

/** Draws the dots and labels of the pins that are inside the pane's crop, and never their notes. */
export function drawPins(drawing: Drawing, remake: Remake, pane: Pane): void {
  const { canvas } = drawing;
  const paneSize = getPaneSize(pane.width);
  const pins = filterPinsInCrop(remake.pins, remake, pane.crop).map(pin => {
    const { x, y } = mapPhotoToPane(pin, remake, pane.crop);
    return { label: pin.label, anchor: { x: x * paneSize.width, y: y * paneSize.height } };
  });
  const { marks, fontSize } = layoutPinMarks(drawing, pins, paneSize, FONT_SIZE.max);
  const dotRadius = PROPORTIONS.dotRadius * fontSize;
  const shadowPaint = createShadowPaint(drawing);
  const dotPaint = createPaint(drawing, 'pin');
  const labelPaint = createPaint(drawing, 'photoLabel');
  [shadowPaint, labelPaint].forEach(paint => paint.setStrokeWidth(3));

  canvas.save();
  canvas.translate(pane.x, pane.y);
  for (const { anchor, label } of marks.filter(mark => mark.label.position === 'detached')) {
    // The line ends on the pill's center line, so that it also meets a rounded end.
    const radius = label.height / 2;
    const centerLine = {
      x: label.x + radius,
      y: label.y + radius,
      width: label.width - 2 * radius,
      height: 0,
    };
    const end = getNearestPoint(centerLine, anchor);
    canvas.drawLine(anchor.x, anchor.y, end.x, end.y, shadowPaint);
    canvas.drawLine(anchor.x, anchor.y, end.x, end.y, labelPaint);
  }
  for (const { label, text } of marks) {
    drawPill(drawing, { ...label, y: label.y + 2 }, shadowPaint);
    drawPill(drawing, label, labelPaint);
    text.draw({
      x: label.x + (label.width - text.width) / 2,
      y: label.y + (label.height - text.height) / 2,
    });
  }
  for (const { anchor } of marks) {
    canvas.drawCircle(anchor.x, anchor.y + 2, dotRadius, shadowPaint);
    canvas.drawCircle(anchor.x, anchor.y, dotRadius, labelPaint);
    canvas.drawCircle(anchor.x, anchor.y, dotRadius * 0.7, dotPaint);
  }
  canvas.restore();
}
