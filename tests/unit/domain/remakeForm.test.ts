import { getLastNightDate, listPrefilledFields, parseCaptureDate } from '@domain/remakeForm';

describe('getLastNightDate', () => {
  it('returns the previous day at 03:59', () => {
    expect(getLastNightDate(new Date(2027, 0, 1, 3, 59))).toBe('2026-12-31');
  });

  it('returns null from 04:00', () => {
    expect(getLastNightDate(new Date(2027, 0, 1, 4, 0))).toBeNull();
  });
});

describe('parseCaptureDate', () => {
  it('keeps the calendar date of the camera, whatever the time', () => {
    expect(parseCaptureDate('2026:07:17 23:59:59', '2027-01-10')).toBe('2026-07-17');
  });

  it.each([null, '', '0000:00:00 00:00:00', '2026:02:30 12:00:00', 'yesterday'])(
    'returns null for the invalid value %p',
    exifDateTime => {
      expect(parseCaptureDate(exifDateTime, '2027-01-10')).toBeNull();
    }
  );

  it('returns null for a future date', () => {
    expect(parseCaptureDate('2027:01:11 08:00:00', '2027-01-10')).toBeNull();
  });
});

describe('listPrefilledFields', () => {
  it('leaves out a note that the cook has edited', () => {
    const reference = { pantryNote: '500 g flour', methodNote: '24 h' };

    expect(listPrefilledFields({ ...reference, methodNote: '48 h' }, reference)).toEqual([
      'pantryNote',
    ]);
  });

  it('lists the empty notes when there is no reference', () => {
    expect(listPrefilledFields({ pantryNote: 'Rye', methodNote: '' }, null)).toEqual([
      'methodNote',
    ]);
  });
});
