import { applyRating } from '@domain/qualityRatings';

const DARKER = {
  comparedRemakeId: 'try-2',
  blistering: null,
  gloss: null,
  color: 'more',
  height: null,
};

it('keeps the other ratings against the same remake', () => {
  const ratings = applyRating(DARKER, {
    comparedRemakeId: 'try-2',
    quality: 'gloss',
    rating: 'same',
  });

  expect(ratings).toMatchObject({ color: 'more', gloss: 'same' });
});

it('drops the ratings that were made against another remake', () => {
  const ratings = applyRating(DARKER, {
    comparedRemakeId: 'try-3',
    quality: 'gloss',
    rating: 'same',
  });

  expect(ratings).toMatchObject({ comparedRemakeId: 'try-3', color: null, gloss: 'same' });
});

it('returns null when the last rating is cleared', () => {
  expect(
    applyRating(DARKER, { comparedRemakeId: 'try-2', quality: 'color', rating: null })
  ).toBeNull();
});
