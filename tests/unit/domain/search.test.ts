import { findSearchExcerpt, parseSearchTerms } from '@domain/search';

import { buildPin } from '../../support/logFixtures';

function findExcerpt(fields, searchText) {
  const remake = { pantryNote: '', methodNote: '', vsLastNote: '', pins: [], ...fields };
  return findSearchExcerpt(remake, 'Margherita', searchText);
}

describe('parseSearchTerms', () => {
  it('splits the text into normalized words', () => {
    expect(parseSearchTerms('  Crème   BRÛLÉE ')).toEqual(['creme', 'brulee']);
  });
});

describe('findSearchExcerpt', () => {
  it('returns only the line that contains the term', () => {
    expect(findExcerpt({ pantryNote: '500 g flour\n325 g water, cold' }, 'water')).toEqual({
      prefix: '325 g ',
      match: 'water',
      suffix: ', cold',
      isFromPin: false,
    });
  });

  it('marks the original characters when normalizing changes their length', () => {
    const excerpt = findExcerpt({ methodNote: 'Œuf, ½ Weißbrot' }, 'weiss');

    expect(excerpt).toMatchObject({ prefix: 'Œuf, ½ ', match: 'Weiß', suffix: 'brot' });
  });

  it('shortens a long prefix at a word boundary', () => {
    const methodNote = 'Heat the steel for a full hour before the broiler';

    expect(findExcerpt({ methodNote }, 'broiler').prefix).toBe('…hour before the ');
  });

  it('shows a stove note with the label of its pin', () => {
    const pins = [buildPin({ label: 'Crisp', note: 'hot steel' })];

    expect(findExcerpt({ pins }, 'steel')).toMatchObject({
      prefix: 'Crisp: hot ',
      isFromPin: true,
    });
  });

  it('marks the term that the dish name does not explain', () => {
    expect(findExcerpt({ vsLastNote: 'Soggy margherita' }, 'marg soggy').match).toBe('Soggy');
  });

  it('returns null when the dish name contains every term', () => {
    expect(findExcerpt({ vsLastNote: 'Best margherita yet' }, 'margh')).toBeNull();
  });
});
