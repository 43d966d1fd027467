import type { Point, Size } from './geometry';
import type { Rectangle } from './pinLabelLayout';

interface LegendRequest {
  /** One label each, in reading order. */
  labelWidths: number[];
  labelHeight: number;
  /** The centers of the dots, which no label may cover. */
  dots: Point[];
  dotRadius: number;
  /** Between labels, and from a label to the pane's edge. */
  gap: number;
}

/** Returns the tops of `rowCount` rows, half along the pane's top edge and half along its bottom. */
function listRowTops(rowCount: number, { labelHeight, gap }: LegendRequest, pane: Size): number[] {
  const rowHeight = labelHeight + gap;
  return Array.from({ length: rowCount }, (_, index) =>
    index < Math.floor(rowCount / 2)
      ? gap + index * rowHeight
      : pane.height - (rowCount - index) * rowHeight
  );
}

/** Returns the first position from `start` rightward at which a label covers no dot. */
function skipDots(start: Point, width: number, request: LegendRequest): number {
  const { labelHeight, dots, dotRadius, gap } = request;
  const coveredDot = dots.find(
    ({ x, y }) =>
      Math.abs(x - start.x - width / 2) < width / 2 + dotRadius &&
      Math.abs(y - start.y - labelHeight / 2) < labelHeight / 2 + dotRadius
  );
  return coveredDot
    ? skipDots({ x: coveredDot.x + dotRadius + gap, y: start.y }, width, request)
    : start.x;
}

/** Fills the rows in reading order, and leaves out the labels that remain. */
function fillRows(rowTops: number[], request: LegendRequest, pane: Size): Rectangle[] {
  const { labelWidths, labelHeight, gap } = request;
  const labels: Rectangle[] = [];
  for (const y of rowTops) {
    let nextX = gap;
    for (const width of labelWidths.slice(labels.length)) {
      const x = skipDots({ x: nextX, y }, width, request);
      if (x + width > pane.width - gap) {
        break;
      }
      labels.push({ x, y, width, height: labelHeight });
      nextX = x + width + gap;
    }
  }
  return labels;
}

/**
 * Arranges labels in the fewest rows along a pane's top and bottom edges, which leaves the food in
 * the middle visible. Returns null when they do not fit.
 */
export function layoutPinLegend(request: LegendRequest, pane: Size): Rectangle[] | null {
  const maxRowCount = (pane.height - request.gap) / (request.labelHeight + request.gap);
  for (let rowCount = 1; rowCount <= maxRowCount; rowCount++) {
    const labels = fillRows(listRowTops(rowCount, request, pane), request, pane);
    if (labels.length === request.labelWidths.length) {
      return labels;
    }
  }
  return null;
}
