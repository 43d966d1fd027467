import { mapPaneToPhoto } from '@domain/geometry';
import {
  PLAZA_COMPOSITE_OPTIONS,
  renderCompositeJpeg,
  savePinnedPhoto,
} from '@services/imageService';
import { loadComparison } from '@services/log/comparisonService';

import { getDistance, PANE_SAMPLE_POINTS, readPhotoPoint } from './coordinatePhoto';
import { createTestPhone } from './createTestPhone';
import { addDishWithRemakes } from './logRecords';
import { createObservedGraphics } from './observeGraphics';

/** Of the photo's size. JPEG rounding moves a coordinate by up to 3 of 255 levels. */
export const POSITION_TOLERANCE = 0.02;

export async function setUpComparison(remakes = [{}, {}], dishName = 'Rye') {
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

export function getLargestPaneError(pane, source, crop) {
  const errors = PANE_SAMPLE_POINTS.map(point =>
    getDistance(readPhotoPoint(pane, point), mapPaneToPhoto(point, source, crop))
  );
  return Math.max(...errors);
}
