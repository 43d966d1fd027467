import { ApiError } from '@api/ApiError';
import { formatSnapshotAge, getPostErrorMessage } from '@translations/plazaLabels';

const NOW = new Date(2027, 0, 10, 8, 0);

function createLimitError(retryTime: Date) {
  return new ApiError(429, { code: 'daily_post_limit', message: '', retryAt: retryTime.getTime() });
}

it.each([
  [-5, 'Just now'],
  [0.5, 'Just now'],
  [59, '59 min ago'],
  [150, '2 h ago'],
  [48 * 60, '8 Jan'],
])('formats an age of %d minutes as "%s"', (minuteCount, expectedLabel) => {
  expect(formatSnapshotAge(NOW.getTime() - minuteCount * 60_000, NOW)).toBe(expectedLabel);
});

it('rounds the time of the next possible post up to the minute', () => {
  const error = createLimitError(new Date(2027, 0, 10, 11, 4, 10));

  expect(getPostErrorMessage(error, NOW)).toMatch(/again at 11.05/);
});

it('says when the next possible post is tomorrow', () => {
  const error = createLimitError(new Date(2027, 0, 11, 7, 30));

  expect(getPostErrorMessage(error, NOW)).toMatch(/tomorrow at 0?7.30/);
});

it('names the refused word', () => {
  const error = new ApiError(422, { code: 'prohibited_word', message: '', word: 'shit' });

  expect(getPostErrorMessage(error, NOW)).toContain('“shit”');
});

it('explains that the kitchen is barred', () => {
  const error = new ApiError(403, { code: 'posting_barred', message: '' });

  expect(getPostErrorMessage(error, NOW)).toContain('barred this kitchen from posting');
});
