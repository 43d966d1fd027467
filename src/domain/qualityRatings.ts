import { QUALITIES, type Quality, type QualityRatings, type Rating } from './entities';

/**
 * Sets or clears one rating. Ratings against another remake do not carry over, because
 * "darker" would then be untrue. Returns null when no rating is left.
 */
export function applyRating(
  current: QualityRatings | null,
  change: { comparedRemakeId: string; quality: Quality; rating: Rating | null }
): QualityRatings | null {
  const { comparedRemakeId, quality, rating } = change;
  const base =
    current?.comparedRemakeId === comparedRemakeId
      ? current
      : { comparedRemakeId, blistering: null, gloss: null, color: null, height: null };
  const ratings = { ...base, [quality]: rating };
  return QUALITIES.some(name => ratings[name] !== null) ? ratings : null;
}
