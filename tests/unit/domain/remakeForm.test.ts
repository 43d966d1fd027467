import {
  getLastNightDate,
  listPrefilledFields,
  parseCaptureDate,
  suggestDate,
} from '@domain/remakeForm';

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

describe('suggestDate', () => {
  const today = '2027-01-10';
  const lastNightDate = '2027-01-09';

  it('suggests the capture date of an older photo', () => {
    expect(suggestDate(today, today, { capturedOn: '2027-01-05', lastNightDate })).toBe(
      '2027-01-05'
    );
  });

  it('suggests nothing once the capture date is chosen', () => {
    const capturedOn = '2027-01-05';

    expect(suggestDate(capturedOn, today, { capturedOn, lastNightDate: null })).toBeNull();
  });

  it('suggests last night for a photo taken after midnight', () => {
    expect(suggestDate(today, today, { capturedOn: today, lastNightDate })).toBe(lastNightDate);
  });

  it('does not suggest today again after last night is chosen', () => {
    expect(suggestDate(lastNightDate, today, { capturedOn: today, lastNightDate })).toBeNull();
  });
});
