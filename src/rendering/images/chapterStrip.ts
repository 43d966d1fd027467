import type { Graphics } from '@adapters/output';
import {
  CHAPTER_STRIP_METRICS,
  getChapterPaneOrigin,
  getChapterStripSize,
} from '@domain/chapterStripLayout';
import type { Attempt, Dish } from '@domain/entities';
import { FULL_CROP, type Point } from '@domain/geometry';
import { formatDate } from '@translations/dateLabels';
import { i18n } from '@translations/i18n';

import { createPaint, drawJpeg, drawPill, type Drawing } from './Drawing';
import { drawPane, type WithJpeg } from './drawPane';
import { drawDishName, drawWordmark } from './drawTitle';
import { layoutText } from './textBlock';

interface ChapterStripContent {
  dish: Dish;
  /** Oldest first. */
  attempts: WithJpeg<Attempt>[];
}

const { margin, columnGap, paneSize } = CHAPTER_STRIP_METRICS;
const TIMELINE_DOT_RADIUS = 14;

function formatSummary(attempts: Attempt[]): string {
  const dates = attempts.map(({ cookedOn }) => formatDate(cookedOn, 'short', null));
  const [firstDate = '', lastDate = ''] = [dates[0], dates.at(-1)];
  const period =
    firstDate === lastDate ? firstDate : i18n.t('images.period', { firstDate, lastDate });
  return i18n.t('images.chapterSummary', { count: attempts.length, period });
}

function drawBestTag(drawing: Drawing, { x, y }: Point): void {
  const style = { font: 'bodyBold', fontSize: 36, color: 'onPrimary' } as const;
  const text = layoutText(drawing, i18n.t('common.best'), style);
  const pill = { x, y, width: text.width + 56, height: 60 };
  drawPill(drawing, pill, createPaint(drawing, 'primary'));
  text.drawCentered({ x: x + pill.width / 2, y: y + pill.height / 2 });
}

/** Draws a segment of the timeline under a pane, and the attempt's number and date under that. */
function drawCaption(drawing: Drawing, attempt: Attempt, isBest: boolean, { x, y }: Point): void {
  const { canvas } = drawing;
  const timelineY = y + 56;
  const lineStart = x + 2 * TIMELINE_DOT_RADIUS + columnGap;
  canvas.drawRect(
    { x: lineStart, y: timelineY - 2, width: x + paneSize.width - lineStart, height: 4 },
    createPaint(drawing, 'outlineVariant')
  );
  canvas.drawCircle(
    x + TIMELINE_DOT_RADIUS,
    timelineY,
    TIMELINE_DOT_RADIUS,
    createPaint(drawing, 'pin')
  );

  const title = layoutText(
    drawing,
    i18n.t('common.attempt', { attemptNumber: attempt.attemptNumber }),
    {
      font: 'heading',
      fontSize: 64,
      color: 'onSurface',
    }
  );
  title.draw({ x, y: y + 92 });
  if (isBest) {
    drawBestTag(drawing, { x: x + title.width + columnGap, y: y + 102 });
  }
  layoutText(drawing, formatDate(attempt.cookedOn, 'medium', null), {
    font: 'body',
    fontSize: 44,
    color: 'onSurfaceVariant',
  }).draw({ x, y: y + 178 });
}

/** A dish's attempts in the whole frame, which they share; each one's own crop would differ. */
export function drawChapterStrip(
  graphics: Graphics,
  { dish, attempts }: ChapterStripContent,
  { pixelsPerUnit, quality }: { pixelsPerUnit: number; quality: number }
): Uint8Array {
  const size = getChapterStripSize(attempts.length);
  const output = { width: Math.round(size.width * pixelsPerUnit), quality };

  return drawJpeg(graphics, size, output, drawing => {
    const titleBounds = { x: margin, y: 88, width: size.width - 2 * margin, height: 170 };
    drawDishName(drawing, dish.name, 128, titleBounds);
    layoutText(drawing, formatSummary(attempts), {
      font: 'body',
      fontSize: 50,
      color: 'secondary',
    }).draw({ x: margin, y: 266 });

    for (const [index, attempt] of attempts.entries()) {
      const { x, y } = getChapterPaneOrigin(index, attempts.length);
      drawPane(drawing, attempt, {
        x,
        y,
        width: paneSize.width,
        crop: FULL_CROP,
        cornerRadius: 28,
      });
      drawCaption(drawing, attempt, attempt.id === dish.bestRemakeId, {
        x,
        y: y + paneSize.height,
      });
    }
    drawWordmark(drawing, 48, { x: size.width - margin, y: size.height - 126 });
  });
}
