import { QUALITIES, type Attempt, type Rating } from '@domain/entities';
import { i18n } from '@translations/i18n';

import {
  createStack,
  createText,
  createUnbreakableStack,
  RULE,
  type SheetNode,
} from './sheetNodes';

interface RatingLabel {
  rating: Rating;
  qualityName: string;
  ratingName: string;
}

export function listRatingLabels({ qualityRatings }: Attempt): RatingLabel[] {
  return QUALITIES.flatMap(quality => {
    const rating = qualityRatings?.[quality];
    return rating
      ? {
          rating,
          qualityName: i18n.t(`common.qualities.${quality}.name`),
          ratingName: i18n.t(`common.qualities.${quality}.${rating}`),
        }
      : [];
  });
}

export function layoutRatings(remake: Attempt, ratedAttempt: Attempt | null): SheetNode | null {
  const ratings = listRatingLabels(remake).map(({ rating, qualityName, ratingName }) =>
    createStack(12, [
      RULE,
      createStack(0, [
        createText('caption', qualityName),
        createText(rating === 'same' ? 'value' : 'accentValue', ratingName),
      ]),
    ])
  );
  const heading = ratedAttempt
    ? i18n.t('exportFiles.pages.ratedAgainst', { attemptNumber: ratedAttempt.attemptNumber })
    : i18n.t('exportFiles.pages.ratedAgainstDeleted');
  return ratings.length > 0
    ? createUnbreakableStack(12, [createText('label', heading), ...ratings])
    : null;
}
