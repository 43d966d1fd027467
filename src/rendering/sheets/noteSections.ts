import { QUALITIES, type Attempt, type Rating } from '@domain/entities';
import { diffNotes, type DiffLine } from '@domain/noteDiff';
import { getTextLength } from '@domain/text';
import { i18n } from '@translations/i18n';

import {
  createOptionalText,
  createStack,
  createText,
  createUnbreakableStack,
  RULE,
  type SheetNode,
} from './sheetNodes';

export interface RatingLabel {
  rating: Rating;
  qualityName: string;
  ratingName: string;
}

/** In graphemes. A longer remark reads better as body text than as a quote. */
const MAX_QUOTE_LENGTH = 200;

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
    createStack(8, [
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
    ? createUnbreakableStack(8, [createText('label', heading), ...ratings])
    : null;
}

function layoutSection(heading: string, body: SheetNode | null): SheetNode | null {
  return body && createStack(4, [createText('heading', heading), body]);
}

export function layoutNote(
  remake: Attempt,
  field: 'pantryNote' | 'methodNote' | 'vsLastNote'
): SheetNode | null {
  const isQuote = field === 'vsLastNote' && getTextLength(remake[field]) <= MAX_QUOTE_LENGTH;
  const body = createOptionalText(isQuote ? 'quote' : 'body', remake[field]);
  return layoutSection(i18n.t(`common.notes.${field}`), body);
}

function layoutDiffLine(line: DiffLine): SheetNode {
  const segments = line.flatMap((segment, index): DiffLine => {
    const isReplacement = segment.change === 'added' && line[index - 1]?.change === 'removed';
    return isReplacement ? [{ text: ' ', change: 'same' }, segment] : [segment];
  });
  return { kind: 'text', variant: 'body', segments, align: 'left' };
}

export function layoutChanges(remake: Attempt, reference: Attempt): SheetNode | null {
  const lines = [
    ...diffNotes(reference.pantryNote, remake.pantryNote),
    ...diffNotes(reference.methodNote, remake.methodNote),
  ];
  const body = lines.length > 0 ? createStack(0, lines.map(layoutDiffLine)) : null;
  return layoutSection(i18n.t('exportFiles.pages.changes'), body);
}
