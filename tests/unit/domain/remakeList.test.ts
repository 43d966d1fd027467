import { buildRemakeListRows, getNotePreview } from '@domain/remakeList';

describe('buildRemakeListRows', () => {
  it('puts one date row before the remakes of each night', () => {
    const comparisons = [
      { remake: { id: 'c', cookedOn: '2027-01-09' } },
      { remake: { id: 'b', cookedOn: '2027-01-09' } },
      { remake: { id: 'a', cookedOn: '2027-01-07' } },
    ];

    const keys = buildRemakeListRows(comparisons).map(row => row.key);

    expect(keys).toEqual(['2027-01-09', 'c', 'b', '2027-01-07', 'a']);
  });
});

describe('getNotePreview', () => {
  it('prefers the comparison with last time', () => {
    expect(getNotePreview({ vsLastNote: 'Taller', methodNote: '48 h', pantryNote: '' })).toBe(
      'Taller'
    );
  });

  it('falls back to the method, on one line', () => {
    const remake = { vsLastNote: '', methodNote: '48 h\n\nTop rack', pantryNote: 'Rye' };

    expect(getNotePreview(remake)).toBe('48 h · Top rack');
  });
});
