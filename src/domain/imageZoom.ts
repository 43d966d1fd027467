import { clamp, type Point, type Size } from './geometry';

/** A square image's magnification, and its center's offset from the viewport's center in points. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };
const MAX_ZOOM_SCALE = 4;

/** Centers the image along an axis on which it fits, and otherwise leaves no gap at its edges. */
export function clampZoom(zoom: Zoom, edgeLength: number, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, edgeLength * zoom.scale - viewport.width) / 2;
  const maxY = Math.max(0, edgeLength * zoom.scale - viewport.height) / 2;
  return { x: clamp(zoom.x, -maxX, maxX), y: clamp(zoom.y, -maxY, maxY), scale: zoom.scale };
}

/** Changes the scale so that the image point under `focus`, in viewport coordinates, stays there. */
export function scaleZoom(zoom: Zoom, requestedScale: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_ZOOM_SCALE);
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  const ratio = scale / zoom.scale;
  return { x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio, scale };
}
