import { clamp, type Point, type Size } from './geometry';

export interface Rectangle extends Point, Size {}

export interface PinLabelRequest {
  /** The center of the pin's dot, in pane pixels. */
  anchor: Point;
  size: Size;
}

export interface PinLabelLayout extends Rectangle {
  /** True when every position covers another pin or label; the rectangle is then the preferred one. */
  isOverlapping: boolean;
}

export interface PinMetrics {
  dotRadius: number;
  /** The distance from a dot's edge to its label, and from a label to the pane's edge. */
  gap: number;
}

function intersects(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Lists the positions right of, left of, below and above the dot, each moved inside the pane. */
function listCandidates({ anchor, size }: PinLabelRequest, pane: Size, metrics: PinMetrics) {
  const distance = metrics.dotRadius + metrics.gap;
  const centered = { x: anchor.x - size.width / 2, y: anchor.y - size.height / 2 };
  const moveInsidePane = (origin: Point): Rectangle => ({
    ...size,
    x: clamp(origin.x, metrics.gap, pane.width - size.width - metrics.gap),
    y: clamp(origin.y, metrics.gap, pane.height - size.height - metrics.gap),
  });
  return [
    moveInsidePane({ x: anchor.x + distance, y: centered.y }),
    moveInsidePane({ x: anchor.x - distance - size.width, y: centered.y }),
    moveInsidePane({ x: centered.x, y: anchor.y + distance }),
    moveInsidePane({ x: centered.x, y: anchor.y - distance - size.height }),
  ] as const;
}

/** Returns the origin of a label that follows a moving dot: flipped, where it would leave the pane. */
export function followAnchor(
  anchor: Point,
  relativeLabel: Rectangle,
  pane: Size,
  metrics: PinMetrics
): Point {
  'worklet';
  const distance = metrics.dotRadius + metrics.gap;
  const y = clamp(anchor.y + relativeLabel.y, 0, pane.height - relativeLabel.height);
  const x = anchor.x + relativeLabel.x;
  if (x + relativeLabel.width > pane.width) {
    return { x: anchor.x - distance - relativeLabel.width, y };
  }
  return { x: x < 0 ? anchor.x + distance : x, y };
}

/** Positions one label per request inside `pane`. Earlier requests have priority. */
export function layoutPinLabels(
  requests: PinLabelRequest[],
  pane: Size,
  metrics: PinMetrics
): PinLabelLayout[] {
  const getDotBounds = ({ anchor }: PinLabelRequest): Rectangle => ({
    x: anchor.x - metrics.dotRadius,
    y: anchor.y - metrics.dotRadius,
    width: 2 * metrics.dotRadius,
    height: 2 * metrics.dotRadius,
  });
  const obstacles = requests.map(getDotBounds);

  return requests.map(request => {
    const candidates = listCandidates(request, pane, metrics);
    const free = candidates.find(label => !obstacles.some(other => intersects(label, other)));
    if (free) {
      obstacles.push(free);
      return { ...free, isOverlapping: false };
    }
    const preferred = candidates.find(label => !intersects(label, getDotBounds(request)));
    return { ...(preferred ?? candidates[0]), isOverlapping: true };
  });
}
