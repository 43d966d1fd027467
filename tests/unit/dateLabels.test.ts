import { formatDate, formatRelativeDate } from '@translations/dateLabels';

const TODAY = '2027-01-10';

it.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Last night'],
  ['2027-01-04', 'Monday'],
  ['2027-01-03', '3 Jan'],
  ['2027-01-11', '11 Jan'],
])('labels %s as "%s"', (date, expectedLabel) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expectedLabel);
});

it('leaves the year out of a recent date from last year', () => {
  expect(formatDate('2026-12-19', 'medium', TODAY)).toBe('Sat 19 Dec');
});

it('adds the year to a date from about a year ago', () => {
  expect(formatDate('2026-01-19', 'short', TODAY)).toBe('19 Jan 2026');
});
