export function readExifDateTime(exif: Record<string, unknown> | null | undefined): string | null {
  const dateTime = exif?.DateTimeOriginal;
  return typeof dateTime === 'string' ? dateTime : null;
}
