import { getISOWeek } from 'date-fns/getISOWeek';

import { toLocalDate, type CalendarDate } from '@domain/calendarDates';
import type { Comparison } from '@domain/entities';
import type { Crop } from '@domain/geometry';
import { DAYS_PER_WEEK, listWeekDays } from '@domain/isoWeeks';
import { formatDate, formatWeekday } from '@translations/dateLabels';
import { i18n } from '@translations/i18n';
import { formatShortWeekday, formatWeekRange } from '@translations/weekLabels';

import { layoutMasthead } from './masthead';
import { getContentWidth, type Paper } from './paper';
import { listRatingLabels } from './ratingSections';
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

/** By the week's remake count, from one. A quiet week gets larger photos, and four fit on a page. */
const ENTRY_PANE_WIDTHS = [207, 120, 96];
const MIN_ENTRY_PANE_WIDTH = 70;
/** With less width than this beside the photos, the text goes above them. */
const MIN_TEXT_WIDTH = 150;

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

function layoutEntry(comparison: Comparison, paneWidth: number, width: number): SheetNode {
  const { remake, reference } = comparison;
  const text = layoutEntryText(comparison);
  const panes = [reference, remake].map(
    attempt => attempt && createPane(attempt, remake.crop, paneWidth)
  );
  const pairWidth = 2 * paneWidth + PANE_GAP;
  const textWidth = width - pairWidth - COLUMN_GAP;
  if (textWidth < MIN_TEXT_WIDTH) {
    const columns = panes.filter(pane => !!pane).map(content => ({ width: paneWidth, content }));
    return createStack(ENTRY_GAP, [text, createRow(PANE_GAP, columns)]);
  }
  return createRow(COLUMN_GAP, [
    { width: textWidth, content: text },
    { width: pairWidth, content: createEqualRow(pairWidth, PANE_GAP, panes) },
  ]);
}

function layoutDay({ date, comparisons }: Day, paneWidth: number, width: number): SheetNode[] {
  const entryWidth = width - DAY_COLUMN_WIDTH - COLUMN_GAP;
  const heading = createStack(0, [
    createText('accentHeading', formatWeekday(date)),
    createText('caption', formatDate(date, 'long', date)),
  ]);
  // A later entry of the day can start a page, so it names the day too.
  const reminder = createText('caption', formatWeekday(date));
  return comparisons.map((comparison, index) => {
    const row = createRow(COLUMN_GAP, [
      { width: DAY_COLUMN_WIDTH, content: index === 0 ? heading : reminder },
      { width: entryWidth, content: layoutEntry(comparison, paneWidth, entryWidth) },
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
  const paneWidth = ENTRY_PANE_WIDTHS[comparisons.length - 1] ?? MIN_ENTRY_PANE_WIDTH;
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
