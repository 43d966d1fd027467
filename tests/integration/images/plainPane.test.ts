import sharp from 'sharp';

import { renderPaneJpeg } from '@services/imageService';

import { createTransformedRemakes, findPinDot } from '../../support/coordinatePhoto';
import { buildPin } from '../../support/logFixtures';
import { decodeImage } from '../../support/images';
import {
  getLargestPaneError,
  POSITION_TOLERANCE,
  setUpComparison,
} from '../../support/imageComparison';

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
