import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { addCalendarDays } from '@domain/calendarDates';
import { getIsoWeekId, getWeekStart, listWeekDays } from '@domain/isoWeeks';
import { formatWeekRange } from '@translations/weekLabels';

import { REPOSITORY_DIRECTORY } from '../support/repositoryPaths';

/** Runs in a new process, because a Jest test cannot change its own time zone. */
function listWeekDaysInTimeZone(date, timeZone) {
  const script = `
    const { getWeekStart, listWeekDays } = require('./src/domain/isoWeeks.ts');
    console.log(JSON.stringify(listWeekDays(getWeekStart('${date}'))));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output.toString());
}

describe('ISO weeks', () => {
  it.each([
    ['2026-12-31', '2026-W53'],
    ['2027-01-03', '2026-W53'],
    ['2027-01-04', '2027-W01'],
  ])('puts %s in %s', (date, weekId) => {
    expect(getIsoWeekId(date)).toBe(weekId);
  });

  it('lists seven distinct days in the week when New York leaves daylight saving time', () => {
    expect(listWeekDaysInTimeZone('2026-11-01', 'America/New_York')).toEqual([
      '2026-10-26',
      '2026-10-27',
      '2026-10-28',
      '2026-10-29',
      '2026-10-30',
      '2026-10-31',
      '2026-11-01',
    ]);
  });

  it('lists seven distinct days in the week when Santiago skips midnight', () => {
    expect(listWeekDaysInTimeZone('2026-09-06', 'America/Santiago')).toEqual([
      '2026-08-31',
      '2026-09-01',
      '2026-09-02',
      '2026-09-03',
      '2026-09-04',
      '2026-09-05',
      '2026-09-06',
    ]);
  });

  it('gives every date a week whose days all share its week id', () => {
    const property = fc.property(fc.nat(20_000), dayCount => {
      const date = addCalendarDays('2000-01-01', dayCount);
      const days = listWeekDays(getWeekStart(date));
      expect(days).toContain(date);
      expect(new Set(days.map(getIsoWeekId))).toEqual(new Set([getIsoWeekId(date)]));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('formatWeekRange', () => {
  it.each([
    ['2027-01-04', '2027-01-10', '4 – 10 January'],
    ['2026-12-28', '2027-01-10', '28 Dec – 3 Jan'],
    ['2025-03-03', '2027-01-10', '3 – 9 March 2025'],
    ['2026-10-26', null, '26 Oct – 1 Nov 2026'],
    ['2026-12-28', null, '28 Dec 2026 – 3 Jan 2027'],
  ])('labels the week of %s, read on %s, as %s', (weekStart, today, label) => {
    expect(formatWeekRange(weekStart, today)).toBe(label);
  });
});
