import { getPaneSize, type Point, type Size } from './geometry';

/** Lengths are in layout units, which the output's resolution scales. */
const MAX_COLUMN_COUNT = 4;
const MARGIN = 96;
const COLUMN_GAP = 24;
const PANE_SIZE = getPaneSize(720);
const COLUMN_WIDTH = PANE_SIZE.width + COLUMN_GAP;
const CAPTION_HEIGHT = 290;
const ROW_HEIGHT = PANE_SIZE.height + CAPTION_HEIGHT;
const HEADER_HEIGHT = 390;
const FOOTER_HEIGHT = 90;

export const CHAPTER_STRIP_METRICS = { margin: MARGIN, columnGap: COLUMN_GAP, paneSize: PANE_SIZE };

/** More than four attempts form two rows, so that the image still reads on a phone. */
function getColumnCount(attemptCount: number): number {
  return Math.ceil(attemptCount / Math.ceil(attemptCount / MAX_COLUMN_COUNT));
}

/** Returns the strip's size in layout units. */
export function getChapterStripSize(attemptCount: number): Size {
  const columnCount = getColumnCount(attemptCount);
  return {
    width: columnCount * COLUMN_WIDTH - COLUMN_GAP + 2 * MARGIN,
    height: HEADER_HEIGHT + Math.ceil(attemptCount / columnCount) * ROW_HEIGHT + FOOTER_HEIGHT,
  };
}

/** Returns the top left corner of a pane. A shorter second row is centered. */
export function getChapterPaneOrigin(index: number, attemptCount: number): Point {
  const columnCount = getColumnCount(attemptCount);
  const rowIndex = Math.floor(index / columnCount);
  const emptyCellCount = Math.max(0, (rowIndex + 1) * columnCount - attemptCount);
  return {
    x: MARGIN + ((index % columnCount) + emptyCellCount / 2) * COLUMN_WIDTH,
    y: HEADER_HEIGHT + rowIndex * ROW_HEIGHT,
  };
}
