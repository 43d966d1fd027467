import { clamp, type Point, type Size } from './geometry';
import {
  layoutPinLabels,
  type PinLabelLayout,
  type PinLabelRequest,
  type PinMetrics,
  type Rectangle,
} from './pinLabelLayout';

export interface CalloutLayout extends Rectangle {
  /** `adjacent` is beside the dot, `detached` needs a leader line, and `overlapping` found no room. */
  position: 'adjacent' | 'detached' | 'overlapping';
}

/** The search tries this many positions along each axis of the pane. */
const GRID_STEP_COUNT = 60;

export function getNearestPoint({ x, y, width, height }: Rectangle, point: Point): Point {
  return { x: clamp(point.x, x, x + width), y: clamp(point.y, y, y + height) };
}

function getDistance(rectangle: Rectangle, point: Point): number {
  const nearest = getNearestPoint(rectangle, point);
  return Math.hypot(nearest.x - point.x, nearest.y - point.y);
}

function getSeparation(first: Rectangle, second: Rectangle): number {
  return Math.max(
    first.x - second.x - second.width,
    second.x - first.x - first.width,
    first.y - second.y - second.height,
    second.y - first.y - first.height
  );
}

function listGridPositions(size: Size, pane: Size, margin: number): Rectangle[] {
  const fractions = Array.from(
    { length: GRID_STEP_COUNT + 1 },
    (_, index) => index / GRID_STEP_COUNT
  );
  return fractions.flatMap(yFraction =>
    fractions.map(xFraction => ({
      ...size,
      x: margin + xFraction * (pane.width - size.width - 2 * margin),
      y: margin + yFraction * (pane.height - size.height - 2 * margin),
    }))
  );
}

/**
 * Positions every label for a still image. The screen collapses a label that has no room beside
 * its dot; an image cannot be tapped, so there it moves to the nearest free position.
 */
export function layoutCallouts<Request extends PinLabelRequest>(
  requests: Request[],
  pane: Size,
  metrics: PinMetrics
): (Request & { label: CalloutLayout })[] {
  const labels = layoutPinLabels(requests, pane, metrics);
  const occupied: Rectangle[] = labels.filter(label => !label.isOverlapping);
  const isFree = (candidate: Rectangle) =>
    occupied.every(other => getSeparation(candidate, other) >= metrics.gap) &&
    requests.every(
      ({ anchor }) => getDistance(candidate, anchor) >= metrics.dotRadius + metrics.gap
    );

  function positionLabel({ anchor, size }: Request, index: number): CalloutLayout {
    const { isOverlapping, ...preferred } = labels[index] as PinLabelLayout;
    if (!isOverlapping) {
      return { ...preferred, position: 'adjacent' };
    }
    const [nearest] = listGridPositions(size, pane, metrics.gap)
      .filter(isFree)
      .sort((first, second) => getDistance(first, anchor) - getDistance(second, anchor));
    if (!nearest) {
      return { ...preferred, position: 'overlapping' };
    }
    occupied.push(nearest);
    return { ...nearest, position: 'detached' };
  }

  return requests.map((request, index) => ({ ...request, label: positionLabel(request, index) }));
}
