import { getChapterPaneOrigin, getChapterStripSize } from '@domain/chapterStripLayout';
import { renderChapterStripJpeg } from '@services/imageService';
import { loadAttemptPage } from '@services/log/comparisonService';

import { createCoordinateJpeg } from '../../support/coordinatePhoto';
import { decodeImage } from '../../support/images';
import { setUpComparison } from '../../support/imageComparison';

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
