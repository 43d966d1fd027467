import sharp from 'sharp';

import { renderCompositeJpeg } from '@services/imageService';
import { getMediaPath } from '@services/kitchenPaths';

import {
  createTransformedRemakes,
  decodeCompositePane,
  findPinDot,
  getDistance,
  readPhotoPointUnderDot,
} from '../../support/coordinatePhoto';
import { buildPin } from '../../support/logFixtures';
import {
  getLargestPaneError,
  POSITION_TOLERANCE,
  setUpComparison,
} from '../../support/imageComparison';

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
