import type { Point } from '@domain/geometry';
import type { Rectangle } from '@domain/pinLabelLayout';
import { i18n } from '@translations/i18n';

import type { Drawing } from './Drawing';
import { fitText, layoutText } from './textBlock';

/** Draws the whole name, centered vertically in `bounds` and smaller than `fontSize` if it must be. */
export function drawDishName(
  drawing: Drawing,
  name: string,
  fontSize: number,
  bounds: Rectangle
): void {
  const text = fitText(drawing, name, { font: 'heading', fontSize, color: 'onSurface' }, bounds);
  text.draw({
    x: text.isRightToLeft ? bounds.x + bounds.width - text.width : bounds.x,
    y: bounds.y + (bounds.height - text.height) / 2,
  });
}

export function drawWordmark(drawing: Drawing, fontSize: number, topRight: Point): void {
  const style = { font: 'heading', fontSize, color: 'primary' } as const;
  const text = layoutText(drawing, i18n.t('common.appName'), style);
  text.draw({ x: topRight.x - text.width, y: topRight.y });
}
