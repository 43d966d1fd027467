import type { Graphics } from '@adapters/output';
import type { Attempt } from '@domain/entities';
import { formatAttemptLabel } from '@translations/dateLabels';
import { i18n } from '@translations/i18n';

import { drawJpeg, type Drawing, type JpegOutput } from './Drawing';
import { drawPane, type WithJpeg } from './drawPane';
import { drawPins } from './drawPins';
import { drawDishName, drawWordmark } from './drawTitle';
import { layoutText } from './textBlock';

interface CompositeContent {
  dishName: string;
  reference: WithJpeg<Attempt>;
  remake: WithJpeg<Attempt>;
}

/** Lengths are in layout units. */
const EDGE_LENGTH = 1080;
const MARGIN = 40;
const PANE_WIDTH = 537;
const PANE_TOP = 180;
const ROLE_TOP = 936;
const ATTEMPT_TOP = 982;
const TITLE_BOUNDS = { x: MARGIN, y: 34, width: EDGE_LENGTH - 2 * MARGIN, height: 120 };

const PANES = {
  reference: { x: 0, y: PANE_TOP, width: PANE_WIDTH },
  remake: { x: EDGE_LENGTH - PANE_WIDTH, y: PANE_TOP, width: PANE_WIDTH },
} as const;

function drawCaption(drawing: Drawing, role: 'reference' | 'remake', attempt: Attempt): void {
  const x = PANES[role].x + MARGIN;
  layoutText(drawing, i18n.t(`common.${role}`), {
    font: 'body',
    fontSize: 31,
    color: role === 'remake' ? 'secondary' : 'onSurfaceVariant',
  }).draw({ x, y: ROLE_TOP });
  layoutText(drawing, formatAttemptLabel(attempt, null), {
    font: 'bodyBold',
    fontSize: 37,
    color: 'onSurface',
  }).draw({ x, y: ATTEMPT_TOP });
}

/** The square picture of a Twin Frame: both photos in the remake's crop, with the remake's pins. */
export function drawComposite(
  graphics: Graphics,
  { dishName, reference, remake }: CompositeContent,
  output: JpegOutput
): Uint8Array {
  const referencePane = { ...PANES.reference, crop: remake.crop };
  const remakePane = { ...PANES.remake, crop: remake.crop };

  return drawJpeg(graphics, { width: EDGE_LENGTH, height: EDGE_LENGTH }, output, drawing => {
    drawDishName(drawing, dishName, 64, TITLE_BOUNDS);
    drawPane(drawing, reference, referencePane);
    drawPane(drawing, remake, remakePane);
    drawPins(drawing, remake, remakePane);
    drawCaption(drawing, 'reference', reference);
    drawCaption(drawing, 'remake', remake);
    drawWordmark(drawing, 29, { x: EDGE_LENGTH - MARGIN, y: ROLE_TOP });
  });
}
