import sharp from 'sharp';

import { openPhone } from '../support/e2e/openPhone';
import { createQuadrantImage, decodeImage, QUADRANT_COLORS } from '../support/images';

const QUADRANT_CENTERS = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.25, 0.75],
  [0.75, 0.75],
];
const JPEG_CHANNEL_TOLERANCE = 12;
// The colors pass through the CMYK profile twice, in two different color engines.
const CMYK_CHANNEL_TOLERANCE = 20;
// The quadrants' default colors are outside the CMYK gamut.
const PRINTABLE_COLORS = ['#b4603c', '#6e9150', '#5a6e96', '#dcbe78'];

/** Indexes into `QUADRANT_COLORS`, in stored order, of an image that displays upright. */
const STORED_QUADRANTS_BY_ORIENTATION = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

const GPS_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/" exif:GPSLatitude="51,30.5N"/></rdf:RDF></x:xmpmeta>`;

/** Runs the device adapter in Chromium. Returns the JPEG, or the code of its error. */
async function encodeInBrowser(source: Buffer) {
  const { page } = await openPhone();
  const result = await page.evaluate(async bytes => {
    const { imageEncoder } = window.previewTools.services.adapters;
    try {
      const sourceUri = URL.createObjectURL(new Blob([bytes]));
      const image = await imageEncoder.encodeJpeg(sourceUri, { maxEdgeLength: 2560, quality: 0.9 });
      return { bytes: new Uint8Array(await (await fetch(image.uri)).arrayBuffer()) };
    } catch (error) {
      return { errorCode: error.code };
    }
  }, new Uint8Array(source));
  return { jpeg: Buffer.from(result.bytes ?? []), errorCode: result.errorCode };
}

/** Returns the largest difference of any color channel from the upright quadrants. */
async function measureColorError(jpeg: Buffer, expectedColors = QUADRANT_COLORS) {
  const image = await decodeImage(jpeg);
  const differences = QUADRANT_CENTERS.flatMap(([x, y], index) => {
    const expectedColor = Buffer.from(expectedColors[index].slice(1), 'hex');
    return image.getColorAt(x, y).map((value, channel) => Math.abs(value - expectedColor[channel]));
  });
  return Math.max(...differences);
}

it.each([1, 2, 3, 4, 5, 6, 7, 8])('makes EXIF orientation %i upright', async orientation => {
  const colors = STORED_QUADRANTS_BY_ORIENTATION[orientation].map(index => QUADRANT_COLORS[index]);
  const storedSize = orientation < 5 ? { width: 300, height: 400 } : { width: 400, height: 300 };
  const source = createQuadrantImage({ ...storedSize, colors }).withMetadata({ orientation });

  const { jpeg } = await encodeInBrowser(await source.jpeg().toBuffer());

  expect(await decodeImage(jpeg)).toMatchObject({ width: 300, height: 400 });
  expect(await measureColorError(jpeg)).toBeLessThan(JPEG_CHANNEL_TOLERANCE);
});

it('keeps the colors of a progressive JPEG', async () => {
  const source = await createQuadrantImage().jpeg({ progressive: true }).toBuffer();

  const { jpeg } = await encodeInBrowser(source);

  expect(await measureColorError(jpeg)).toBeLessThan(JPEG_CHANNEL_TOLERANCE);
});

it('keeps the colors of a CMYK JPEG', async () => {
  const source = await createQuadrantImage({ colors: PRINTABLE_COLORS })
    .withIccProfile('cmyk')
    .toColorspace('cmyk')
    .jpeg()
    .toBuffer();

  const { jpeg } = await encodeInBrowser(source);

  expect((await sharp(source).metadata()).space).toBe('cmyk');
  expect(await measureColorError(jpeg, PRINTABLE_COLORS)).toBeLessThan(CMYK_CHANNEL_TOLERANCE);
});

it('removes GPS data from EXIF and XMP', async () => {
  const source = await createQuadrantImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 30/1' } })
    .withXmp(GPS_XMP)
    .jpeg()
    .toBuffer();

  const { jpeg } = await encodeInBrowser(source);

  for (const property of ['exif', 'xmp']) {
    expect(await sharp(source).metadata()).toHaveProperty(property);
    expect(await sharp(jpeg).metadata()).not.toHaveProperty(property);
  }
});

it('reduces 48 megapixels to 2560 px on the long edge', async () => {
  const source = await createQuadrantImage({ width: 8000, height: 6000 }).jpeg().toBuffer();

  const { jpeg } = await encodeInBrowser(source);

  expect(await decodeImage(jpeg)).toMatchObject({ width: 2560, height: 1920 });
});

it('rejects a file that is no image with photo_unreadable', async () => {
  const { errorCode } = await encodeInBrowser(Buffer.from('500 g flour, 325 g water'));

  expect(errorCode).toBe('photo_unreadable');
});
