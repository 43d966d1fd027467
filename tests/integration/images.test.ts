import sharp from 'sharp';

import { getChapterPaneOrigin, getChapterStripSize } from '@domain/chapterStripLayout';
import { mapPaneToPhoto } from '@domain/geometry';
import {
  PLAZA_COMPOSITE_OPTIONS,
  renderChapterStripJpeg,
  renderCompositeJpeg,
  renderPaneJpeg,
  savePinnedPhoto,
} from '@services/imageService';
import { getMediaPath } from '@services/kitchenPaths';
import { loadAttemptPage, loadComparison } from '@services/log/comparisonService';

import {
  createCoordinateJpeg,
  createTransformedRemakes,
  decodeCompositePane,
  findPinDot,
  getDistance,
  PANE_SAMPLE_POINTS,
  readPhotoPoint,
  readPhotoPointUnderDot,
} from '../support/coordinatePhoto';
import { createTestPhone } from '../support/createTestPhone';
import { buildPin } from '../support/logFixtures';
import { addDishWithRemakes } from '../support/logRecords';
import { createJpeg, createQuadrantImage, decodeImage } from '../support/images';
import { createObservedGraphics } from '../support/observeGraphics';

/** Of the photo's size. JPEG rounding moves a coordinate by up to 3 of 255 levels. */
const POSITION_TOLERANCE = 0.02;

async function setUpComparison(remakes = [{}, {}], dishName = 'Rye') {
  const { loadGraphics, decodedImages, texts } = await createObservedGraphics();
  const phone = await createTestPhone({ overrides: { loadGraphics } });
  const { kitchen } = phone;
  const { remakeId } = await addDishWithRemakes(kitchen, dishName, remakes);
  const comparison = await loadComparison(kitchen, remakeId);
  return {
    phone,
    kitchen,
    comparison,
    decodedImages,
    texts,
    renderComposite: () => renderCompositeJpeg(kitchen, comparison, PLAZA_COMPOSITE_OPTIONS),
    async savePhoto() {
      await savePinnedPhoto(kitchen, comparison.remake);
      return phone.device.savedPhotos[0];
    },
  };
}

function getLargestPaneError(pane, source, crop) {
  const errors = PANE_SAMPLE_POINTS.map(point =>
    getDistance(readPhotoPoint(pane, point), mapPaneToPhoto(point, source, crop))
  );
  return Math.max(...errors);
}

describe('composite', () => {
  it.each([1080, 2160])('is a square JPEG of %i pixels', async edgeLength => {
    const { kitchen, comparison } = await setUpComparison();

    const bytes = await renderCompositeJpeg(kitchen, comparison, { edgeLength, quality: 0.85 });

    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: edgeLength,
      height: edgeLength,
    });
  });

  it.each(['reference', 'remake'])('shows the remake’s crop in the %s pane', async role => {
    const { comparison, renderComposite } = await setUpComparison(await createTransformedRemakes());

    const pane = await decodeCompositePane(await renderComposite(), role);

    const error = getLargestPaneError(pane, comparison[role], comparison.remake.crop);
    expect(error).toBeLessThan(POSITION_TOLERANCE);
  });

  it('draws a pin on its point of the photo under a crop and a rotation', async () => {
    const pin = buildPin({ x: 0.42, y: 0.47 });
    const { renderComposite } = await setUpComparison(await createTransformedRemakes([pin]));

    const pane = await decodeCompositePane(await renderComposite(), 'remake');

    const photoPoint = readPhotoPointUnderDot(pane, findPinDot(pane));
    expect(getDistance(photoPoint, pin)).toBeLessThan(POSITION_TOLERANCE);
  });

  it('holds the name, the remake’s labels and the captions, and no note', async () => {
    const { texts, renderComposite } = await setUpComparison(
      [
        { cookedOn: '2026-12-19', pins: [buildPin({ label: 'Pale' })] },
        { methodNote: 'Private', pins: [buildPin({ label: 'Crisp', note: 'Private' })] },
      ],
      'Σπανακόπιτα 麻婆豆腐 🍕'
    );

    await renderComposite();

    expect(texts).toEqual([
      'Σπανακόπιτα 麻婆豆腐 🍕',
      'Crisp',
      'Reference',
      'Try 1 · 19 Dec 2026',
      'Remake',
      'Try 2 · 9 Jan 2027',
      'Twinplate',
    ]);
  });

  it('leaves out a pin that is outside the crop', async () => {
    const pins = [buildPin({ label: 'Burnt', x: 0.02, y: 0.98 })];
    const { texts, renderComposite } = await setUpComparison(await createTransformedRemakes(pins));

    await renderComposite();

    expect(texts).not.toContain('Burnt');
  });

  it('numbers 12 crowded pins with the widest labels', async () => {
    const label = '한'.repeat(20);
    const pins = Array.from({ length: 12 }, (_, index) => buildPin({ label, y: index / 12 }));
    const { texts, renderComposite } = await setUpComparison([{}, { pins }]);

    await renderComposite();

    expect(texts).toEqual(expect.arrayContaining([`12 · ${label}`, '12']));
  });

  it.each([
    ['Latin', 'W'.repeat(60)],
    ['Chinese', '麻婆豆腐'.repeat(15)],
    ['Arabic', 'شكشوكة '.repeat(8)],
  ])('keeps a long %s name inside the margins', async (_script, name) => {
    const { renderComposite } = await setUpComparison([{}, {}], name);

    const header = sharp(await renderComposite()).extract({
      left: 0,
      top: 0,
      width: 1080,
      height: 172,
    });

    const { info: ink } = await sharp(await header.png().toBuffer())
      .trim({ threshold: 60 })
      .toBuffer({ resolveWithObject: true });
    const [left, top] = [-ink.trimOffsetLeft, -ink.trimOffsetTop];
    const margins = [left, top, 1080 - left - ink.width, 172 - top - ink.height];
    expect(Math.min(...margins)).toBeGreaterThan(8);
  });

  it('decodes each photo once', async () => {
    const { decodedImages, renderComposite } = await setUpComparison();

    await renderComposite();

    expect(decodedImages).toHaveLength(2);
  });

  it('disposes the decoded photos', async () => {
    const { decodedImages, renderComposite } = await setUpComparison();

    await renderComposite();

    expect(decodedImages.map(image => image.ref.isDeleted())).toEqual([true, true]);
  });

  it('rejects a remake without a reference', async () => {
    const { renderComposite } = await setUpComparison([{}]);

    await expect(renderComposite()).rejects.toMatchObject({ code: 'invalid_reference' });
  });

  it('rejects with render_failed when a photo’s file is corrupt', async () => {
    const { kitchen, comparison, renderComposite } = await setUpComparison();
    const path = getMediaPath(kitchen.id, comparison.remake.photo.fileName);
    await kitchen.adapters.files.writeBytes(path, new Uint8Array(64));

    await expect(renderComposite()).rejects.toMatchObject({ code: 'render_failed' });
  });
});

describe('pinned photo', () => {
  it('draws a pin on its point of the photo under a crop and a rotation', async () => {
    const pin = buildPin({ x: 0.42, y: 0.47 });
    const { savePhoto } = await setUpComparison(await createTransformedRemakes([pin]));

    const image = await decodeImage(await savePhoto());

    const photoPoint = readPhotoPointUnderDot(image, findPinDot(image));
    expect(getDistance(photoPoint, pin)).toBeLessThan(POSITION_TOLERANCE);
  });

  it.each([
    { cropSize: 1, width: 1920, height: 2560 },
    { cropSize: 0.75, width: 1440, height: 1920 },
    { cropSize: 0.2, width: 1080, height: 1440 },
  ])('is $width pixels wide under a crop of $cropSize', async ({ cropSize, width, height }) => {
    const jpeg = await createJpeg({ width: 1920, height: 2560 });
    const crop = { x: 0, y: 0, w: cropSize, h: cropSize };
    const { savePhoto } = await setUpComparison([{ jpeg, crop }]);

    expect(await sharp(await savePhoto()).metadata()).toMatchObject({ width, height });
  });

  it('carries no EXIF or XMP, even when the stored photo does', async () => {
    const { kitchen, comparison, savePhoto } = await setUpComparison([{}]);
    const taggedJpeg = await createQuadrantImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    const path = getMediaPath(kitchen.id, comparison.remake.photo.fileName);
    await kitchen.adapters.files.writeBytes(path, taggedJpeg);

    const { exif, xmp } = await sharp(await savePhoto()).metadata();

    expect([exif, xmp]).toEqual([undefined, undefined]);
  });

  it('leaves no temporary file', async () => {
    const { phone, savePhoto } = await setUpComparison([{}]);
    const pathsBefore = [...phone.device.storage.files.keys()];

    await savePhoto();

    expect([...phone.device.storage.files.keys()]).toEqual(pathsBefore);
  });

  it('rejects with storage_full on a full disk', async () => {
    const { phone, savePhoto } = await setUpComparison([{}]);
    phone.device.setSwitches({ isStorageFull: true });

    await expect(savePhoto()).rejects.toMatchObject({ code: 'storage_full' });
  });
});

describe('plain pane', () => {
  it('shows the given crop without pins', async () => {
    const remakes = await createTransformedRemakes([buildPin()]);
    const { kitchen, comparison } = await setUpComparison(remakes);
    const crop = { x: 0.3, y: 0.3, w: 0.4, h: 0.4 };

    const pane = await decodeImage(await renderPaneJpeg(kitchen, comparison.remake, crop, 300));

    expect(getLargestPaneError(pane, comparison.remake, crop)).toBeLessThan(POSITION_TOLERANCE);
    expect(findPinDot(pane)).toBeNull();
  });

  it('averages detail that is finer than the output, without aliasing', async () => {
    const stripes = Buffer.alloc(1200 * 1600).map((_, index) => (index % 2) * 255);
    const raw = { width: 1200, height: 1600, channels: 1 } as const;
    const jpeg = await sharp(stripes, { raw }).jpeg({ quality: 100 }).toBuffer();
    const { kitchen, comparison } = await setUpComparison([{ jpeg }]);
    const { remake } = comparison;

    const { channels } = await sharp(
      await renderPaneJpeg(kitchen, remake, remake.crop, 279)
    ).stats();

    expect(channels[0].stdev).toBeLessThan(5);
  });
});

describe('chapter strip', () => {
  it.each([2, 5, 8])('orders %i attempts oldest first', async attemptCount => {
    const blueLevels = Array.from({ length: attemptCount }, (_, index) => 32 * index);
    const remakes = await Promise.all(
      blueLevels.map(async (blue, index) => ({
        cookedOn: `2026-12-0${index + 1}`,
        jpeg: await createCoordinateJpeg({ width: 30, height: 40 }, blue),
      }))
    );
    const { kitchen, comparison } = await setUpComparison(remakes);
    const { dish } = comparison;
    const newestFirst = await loadAttemptPage(kitchen, dish.id, null);

    const bytes = await renderChapterStripJpeg(kitchen, dish, newestFirst, { isPreview: true });

    const strip = await decodeImage(bytes);
    const { width, height } = getChapterStripSize(attemptCount);
    const drawnLevels = blueLevels.map((_, index) => {
      const { x, y } = getChapterPaneOrigin(index, attemptCount);
      const [, , blue] = strip.getColorAt((x + 360) / width, (y + 480) / height);
      return 32 * Math.round(blue / 32);
    });
    expect(drawnLevels).toEqual(blueLevels);
  });

  it('dates each attempt with its year', async () => {
    const { kitchen, comparison, texts } = await setUpComparison([{ cookedOn: '2026-12-19' }, {}]);
    const { dish, reference, remake } = comparison;

    await renderChapterStripJpeg(kitchen, dish, [reference, remake], { isPreview: false });

    expect(texts).toEqual(expect.arrayContaining(['Sat 19 Dec 2026', 'Sat 9 Jan 2027']));
  });
});
