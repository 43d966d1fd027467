import { getISOWeek } from 'date-fns/getISOWeek';

import { toLocalDate, type CalendarDate } from '@domain/calendarDates';
import type { Comparison } from '@domain/entities';
import type { Crop } from '@domain/geometry';
import { DAYS_PER_WEEK, listWeekDays } from '@domain/isoWeeks';
import { formatDate, formatWeekday } from '@translations/dateLabels';
import { i18n } from '@translations/i18n';
import { formatShortWeekday, formatWeekRange } from '@translations/weekLabels';

import { layoutMasthead } from './masthead';
import { listRatingLabels } from './noteSections';
import { getContentWidth, type Paper } from './paper';
import {
  createEqualRow,
  createOptionalText,
  createRow,
  createStack,
  createText,
  createUnbreakableStack,
  getColumnWidth,
  RULE,
  type PaneNode,
  type Sheet,
  type SheetNode,
} from './sheetNodes';

interface Day {
  date: CalendarDate;
  comparisons: Comparison[];
}

const BOARD_GAP = 6;
const ENTRY_GAP = 10;
const COLUMN_GAP = 14;
const PANE_GAP = 3;
const DAY_COLUMN_WIDTH = 80;

/** A quiet week gets larger photos, and up to four remakes fit on one page. */
function getEntryPaneWidth(remakeCount: number): number {
  if (remakeCount <= 2) {
    return 112;
  }
  return remakeCount === 3 ? 92 : 72;
}

function createPane(remake: PaneNode['remake'], crop: Crop, width: number): PaneNode {
  return { kind: 'pane', remake, crop, width, markers: [] };
}

/** The seven days side by side, as the app's week board shows them. */
function layoutBoard(days: Day[], width: number): SheetNode {
  const paneWidth = getColumnWidth(width, DAYS_PER_WEEK, BOARD_GAP);
  const cells = days.map(({ date, comparisons }) => {
    const remake = comparisons.at(-1)?.remake;
    const dayName = `${formatShortWeekday(date)} ${toLocalDate(date).getDate()}`;
    return createStack(4, [
      remake ? createPane(remake, remake.crop, paneWidth) : { kind: 'blankPane', width: paneWidth },
      createText(remake ? 'boldCaption' : 'caption', dayName, 'center'),
    ]);
  });
  return createUnbreakableStack(0, [createEqualRow(width, BOARD_GAP, cells)]);
}

function layoutEntryText({ dish, remake, reference }: Comparison): SheetNode {
  const { attemptNumber } = remake;
  const attemptName = reference
    ? i18n.t('exportFiles.pages.attemptBesideReference', {
        attemptNumber,
        referenceNumber: reference.attemptNumber,
      })
    : i18n.t('common.attempt', { attemptNumber });
  // Ratings against another attempt would contradict the pair beside them.
  const isRatedPair = remake.qualityRatings?.comparedRemakeId === reference?.id;
  const ratings = (isRatedPair ? listRatingLabels(remake) : []).map(label =>
    i18n.t('exportFiles.pages.rating', { quality: label.qualityName, rating: label.ratingName })
  );
  return createStack(4, [
    createStack(0, [createText('heading', dish.name), createText('caption', attemptName)]),
    createOptionalText('body', remake.vsLastNote),
    createOptionalText('caption', ratings.join(' · ')),
    createOptionalText('accentCaption', remake.pins.map(pin => pin.label).join(' · ')),
  ]);
}

function layoutDay({ date, comparisons }: Day, paneWidth: number, width: number): SheetNode[] {
  const pairWidth = 2 * paneWidth + PANE_GAP;
  const textWidth = width - DAY_COLUMN_WIDTH - pairWidth - 2 * COLUMN_GAP;
  const dayName = createStack(0, [
    createText('quote', formatWeekday(date)),
    createText('caption', formatDate(date, 'long', date)),
  ]);
  return comparisons.map((comparison, index) => {
    const { remake, reference } = comparison;
    const pair = createEqualRow(pairWidth, PANE_GAP, [
      reference && createPane(reference, remake.crop, paneWidth),
      createPane(remake, remake.crop, paneWidth),
    ]);
    const row = createRow(COLUMN_GAP, [
      { width: DAY_COLUMN_WIDTH, content: index === 0 ? dayName : null },
      { width: textWidth, content: layoutEntryText(comparison) },
      { width: pairWidth, content: pair },
    ]);
    return createUnbreakableStack(ENTRY_GAP, [index === 0 ? RULE : null, row]);
  });
}

/** `comparisons` are the week's remakes in the order that they were cooked. */
export function layoutWeekBoardSheet(
  weekStart: CalendarDate,
  comparisons: Comparison[],
  paper: Paper
): Sheet {
  const width = getContentWidth(paper);
  const days = listWeekDays(weekStart).map(date => ({
    date,
    comparisons: comparisons.filter(({ remake }) => remake.cookedOn === date),
  }));
  const sheetName = i18n.t('exportFiles.pages.weekBoard');
  const title = formatWeekRange(weekStart);
  const dishCount = new Set(comparisons.map(({ dish }) => dish.id)).size;
  const subtitleParts = [
    i18n.t('exportFiles.pages.weekNumber', { weekNumber: getISOWeek(toLocalDate(weekStart)) }),
    i18n.t('exportFiles.pages.remakeCount', { count: comparisons.length }),
    i18n.t('exportFiles.pages.dishCount', { count: dishCount }),
  ];
  const paneWidth = getEntryPaneWidth(comparisons.length);
  const root = createStack(14, [
    layoutMasthead({ sheetName, title, subtitleParts }, width),
    layoutBoard(days, width),
    createStack(
      ENTRY_GAP,
      days.flatMap(day => layoutDay(day, paneWidth, width))
    ),
  ]);
  return { title: `${sheetName} · ${title}`, paper, root };
}
