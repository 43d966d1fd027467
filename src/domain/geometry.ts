/**
 * Transforms between the three coordinate spaces, each 0–1 with y pointing down:
 * photo space (the upright photo), frame space (the 3:4 frame that a dish's remakes share)
 * and pane space (the cropped part of the frame). The functions are worklets so that gestures
 * call them on the UI thread; a worklet must be declared after the worklets that it calls.
 */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A region of frame space. `w` equals `h`, so the region is 3:4 like the frame. */
export interface Crop extends Point {
  w: number;
  h: number;
}

/** Positions a photo in the frame. Offsets are in frame widths and heights; rotation is clockwise. */
export interface Alignment {
  offsetX: number;
  offsetY: number;
  scale: number;
  rotationRadians: number;
}

export interface AlignedPhoto {
  photo: Size;
  alignment: Alignment;
}

/** A photo's rectangle in pane pixels, rotated about its center. */
export interface PhotoPlacement extends Size {
  centerX: number;
  centerY: number;
  rotationRadians: number;
}

/** Width divided by height, of the frame and of every pane. */
export const FRAME_ASPECT_RATIO = 3 / 4;
export const CENTER: Point = { x: 0.5, y: 0.5 };
export const FULL_CROP: Crop = { x: 0, y: 0, w: 1, h: 1 };
export const MIN_CROP_SIZE = 0.2;
export const DEFAULT_ALIGNMENT: Alignment = {
  offsetX: 0,
  offsetY: 0,
  scale: 1,
  rotationRadians: 0,
};
export const MIN_ALIGNMENT_SCALE = 0.25;
export const MAX_ALIGNMENT_SCALE = 4;
export const MAX_ALIGNMENT_OFFSET = 1;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function clampPoint(point: Point): Point {
  'worklet';
  return { x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1) };
}

export function isInUnitSquare(point: Point): boolean {
  'worklet';
  // Round trips through the frame move a point on the edge by a rounding error.
  const tolerance = 1e-9;
  return Math.max(Math.abs(point.x - 0.5), Math.abs(point.y - 0.5)) <= 0.5 + tolerance;
}

function rotatePoint(point: Point, radians: number): Point {
  'worklet';
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

/** Returns the photo's size in frame widths. At scale 1 its shorter side is one frame width. */
function getScaledSize({ photo, alignment }: AlignedPhoto): Size {
  'worklet';
  const factor = alignment.scale / Math.min(photo.width, photo.height);
  return { width: photo.width * factor, height: photo.height * factor };
}

export function mapPhotoToFrame(point: Point, source: AlignedPhoto): Point {
  'worklet';
  const size = getScaledSize(source);
  const fromCenter = rotatePoint(
    { x: (point.x - 0.5) * size.width, y: (point.y - 0.5) * size.height },
    source.alignment.rotationRadians
  );
  return {
    x: 0.5 + source.alignment.offsetX + fromCenter.x,
    y: 0.5 + source.alignment.offsetY + fromCenter.y * FRAME_ASPECT_RATIO,
  };
}

export function mapFrameToPhoto(point: Point, target: AlignedPhoto): Point {
  'worklet';
  const size = getScaledSize(target);
  const fromCenter = rotatePoint(
    {
      x: point.x - 0.5 - target.alignment.offsetX,
      y: (point.y - 0.5 - target.alignment.offsetY) / FRAME_ASPECT_RATIO,
    },
    -target.alignment.rotationRadians
  );
  return { x: 0.5 + fromCenter.x / size.width, y: 0.5 + fromCenter.y / size.height };
}

export function mapFrameToPane(point: Point, crop: Crop): Point {
  'worklet';
  return { x: (point.x - crop.x) / crop.w, y: (point.y - crop.y) / crop.h };
}

export function mapPaneToFrame(point: Point, crop: Crop): Point {
  'worklet';
  return { x: crop.x + point.x * crop.w, y: crop.y + point.y * crop.h };
}

export function mapPhotoToPane(point: Point, source: AlignedPhoto, crop: Crop): Point {
  'worklet';
  return mapFrameToPane(mapPhotoToFrame(point, source), crop);
}

export function mapPaneToPhoto(point: Point, target: AlignedPhoto, crop: Crop): Point {
  'worklet';
  return mapFrameToPhoto(mapPaneToFrame(point, crop), target);
}

export function getPaneSize(paneWidth: number): Size {
  'worklet';
  return { width: paneWidth, height: paneWidth / FRAME_ASPECT_RATIO };
}

/** Returns the width of the largest pane that fits in `bounds`. */
export function fitPaneWidth(bounds: Size): number {
  return Math.floor(Math.min(bounds.width, bounds.height * FRAME_ASPECT_RATIO));
}

export function convertPaneToPixels(point: Point, paneWidth: number): Point {
  'worklet';
  return { x: point.x * paneWidth, y: point.y * getPaneSize(paneWidth).height };
}

export function convertPixelsToPane(pixels: Point, paneWidth: number): Point {
  'worklet';
  return { x: pixels.x / paneWidth, y: pixels.y / getPaneSize(paneWidth).height };
}

export function getPhotoPlacement(
  source: AlignedPhoto,
  crop: Crop,
  paneWidth: number
): PhotoPlacement {
  'worklet';
  const size = getScaledSize(source);
  const center = convertPaneToPixels(mapPhotoToPane(CENTER, source, crop), paneWidth);
  const frameWidth = paneWidth / crop.w;
  return {
    centerX: center.x,
    centerY: center.y,
    width: size.width * frameWidth,
    height: size.height * frameWidth,
    rotationRadians: source.alignment.rotationRadians,
  };
}

/** Returns the nearest valid crop to one with the top-left corner `origin` and the side `size`. */
export function createCrop(origin: Point, size: number): Crop {
  'worklet';
  const side = clamp(size, MIN_CROP_SIZE, 1);
  return { x: clamp(origin.x, 0, 1 - side), y: clamp(origin.y, 0, 1 - side), w: side, h: side };
}

/** Moves `crop` by `delta`, in frame space. */
export function moveCrop(crop: Crop, delta: Point): Crop {
  'worklet';
  return createCrop({ x: crop.x + delta.x, y: crop.y + delta.y }, crop.w);
}

/** Resizes `crop` so that `anchor`, in pane space, shows the same frame point. */
export function resizeCrop(crop: Crop, size: number, anchor: Point): Crop {
  'worklet';
  const side = clamp(size, MIN_CROP_SIZE, 1);
  const framePoint = mapPaneToFrame(anchor, crop);
  return createCrop({ x: framePoint.x - anchor.x * side, y: framePoint.y - anchor.y * side }, side);
}

/** Returns the frame region that `inner`, a crop in the pane space of `outer`, shows. */
export function nestCrop(outer: Crop, inner: Crop): Crop {
  'worklet';
  const { x, y } = mapPaneToFrame(inner, outer);
  return { x, y, w: outer.w * inner.w, h: outer.h * inner.h };
}

/** Returns the alignment that shows the whole photo in the frame. */
export function getContainingAlignment(photo: Size): Alignment {
  const size = getScaledSize({ photo, alignment: DEFAULT_ALIGNMENT });
  const scale = Math.min(1 / size.width, 1 / (size.height * FRAME_ASPECT_RATIO));
  return { ...DEFAULT_ALIGNMENT, scale };
}

export function clampAlignment(alignment: Alignment): Alignment {
  'worklet';
  const { rotationRadians } = alignment;
  return {
    offsetX: clamp(alignment.offsetX, -MAX_ALIGNMENT_OFFSET, MAX_ALIGNMENT_OFFSET),
    offsetY: clamp(alignment.offsetY, -MAX_ALIGNMENT_OFFSET, MAX_ALIGNMENT_OFFSET),
    scale: clamp(alignment.scale, MIN_ALIGNMENT_SCALE, MAX_ALIGNMENT_SCALE),
    rotationRadians: Math.atan2(Math.sin(rotationRadians), Math.cos(rotationRadians)),
  };
}

/** Applies a new scale or rotation so that the photo point under `pivot`, in frame space, stays there. */
export function pivotAlignment(
  source: AlignedPhoto,
  change: Partial<Pick<Alignment, 'scale' | 'rotationRadians'>>,
  pivot: Point
): Alignment {
  'worklet';
  const alignment = clampAlignment({ ...source.alignment, ...change });
  const movedPivot = mapPhotoToFrame(mapFrameToPhoto(pivot, source), {
    photo: source.photo,
    alignment,
  });
  return clampAlignment({
    ...alignment,
    offsetX: alignment.offsetX + pivot.x - movedPivot.x,
    offsetY: alignment.offsetY + pivot.y - movedPivot.y,
  });
}
