import type { CalendarDate } from './calendarDates';

/** In coins. The server charges by its own copy of these values. */
export const EXPORT_COSTS = { remakeSheet: 17, pair: 11, chapterStrip: 13, weekBoard: 9 } as const;

export type ExportType = keyof typeof EXPORT_COSTS;

export const MAX_STRIP_ATTEMPT_COUNT = 8;

export type ExportRequest =
  | { type: 'remakeSheet' | 'pair'; remakeId: string }
  /** Without `remakeIds`, the strip shows the dish's newest attempts. */
  | { type: 'chapterStrip'; dishId: string; remakeIds?: string[] }
  | { type: 'weekBoard'; weekStart: CalendarDate };

/**
 * The last step that an export finished, in order. `refunding` replaces any of the first three
 * once the phone has decided to ask for the coins back.
 */
export const EXPORT_STATUSES = ['stored', 'spent', 'rendered', 'completed', 'refunding'] as const;
export type ExportStatus = (typeof EXPORT_STATUSES)[number];

export interface ExportRecord {
  id: string;
  request: ExportRequest;
  /** The remake id, dish id or ISO week that the server's ledger names. */
  sourceId: string;
  /** The dish's name or the week's dates, kept for after the source is deleted. */
  title: string;
  /** `Try 3 and Try 4`; null for an export of a dish or a week. */
  attemptLabel: string | null;
  /** What recipients see. The file is in the export's own directory. */
  fileName: string;
  status: ExportStatus;
  /** Counts renders that started, so that one that crashes the app is not repeated forever. */
  renderCount: number;
  coinEntryId: string | null;
  createdAt: string;
}

export function isPdfExport(type: ExportType): boolean {
  return type === 'remakeSheet' || type === 'weekBoard';
}

/** Returns the export that asking for `request` again continues, so that it is not paid twice. */
export function findResumableExport(
  records: ExportRecord[],
  request: ExportRequest
): ExportRecord | undefined {
  return records.find(
    record =>
      record.status !== 'completed' &&
      record.status !== 'refunding' &&
      JSON.stringify(record.request) === JSON.stringify(request)
  );
}
