const EXIF_ROTATED_180 = 3;
const EXIF_ROTATED_270 = 8;

/**
 * The camera orients a capture by gravity, which is arbitrary for a phone held over a plate.
 * Returns the clockwise rotation that makes the displayed capture match the portrait viewfinder,
 * which is the back sensor's image turned by 90 degrees (EXIF orientation 6).
 *
 * Some Android cameras rotate the pixels and always report orientation 1. For their landscape
 * captures the direction is unknown, and the usual one is assumed.
 */
export function getCaptureRotationDegrees(exifOrientation: unknown, isLandscape: boolean): number {
  if (isLandscape) return exifOrientation === EXIF_ROTATED_180 ? 270 : 90;
  return exifOrientation === EXIF_ROTATED_270 ? 180 : 0;
}
