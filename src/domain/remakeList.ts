import type { CalendarDate } from './calendarDates';
import type { Comparison, Remake } from './entities';

export type RemakeListRow =
  | { type: 'date'; key: string; date: CalendarDate }
  | { type: 'remake'; key: string; comparison: Comparison };

/** Puts a date row before each night of `comparisons`, which are newest first. */
export function buildRemakeListRows(comparisons: Comparison[]): RemakeListRow[] {
  return comparisons.flatMap((comparison, index): RemakeListRow[] => {
    const { id, cookedOn } = comparison.remake;
    const remakeRow = { type: 'remake', key: id, comparison } as const;
    return cookedOn === comparisons[index - 1]?.remake.cookedOn
      ? [remakeRow]
      : [{ type: 'date', key: cookedOn, date: cookedOn }, remakeRow];
  });
}

/** Returns the note that says most about the attempt, on one line. */
export function getNotePreview({ vsLastNote, methodNote, pantryNote }: Remake): string {
  return (vsLastNote || methodNote || pantryNote).replace(/\s*\n\s*/g, ' · ');
}
