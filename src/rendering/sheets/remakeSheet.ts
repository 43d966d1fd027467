import type { Attempt, Comparison } from '@domain/entities';
import { formatAttemptLabel, formatDate, formatWeekday } from '@translations/dateLabels';
import { i18n } from '@translations/i18n';

import { layoutMasthead } from './masthead';
import { layoutChanges, layoutNote, layoutRatings } from './noteSections';
import { getContentWidth, type Paper } from './paper';
import { layoutPinLegend, layoutPinnedPane } from './pinSections';
import {
  createEqualRow,
  createRow,
  createStack,
  createText,
  createUnbreakableStack,
  getColumnWidth,
  RULE,
  type Sheet,
  type SheetNode,
} from './sheetNodes';

const SECTION_GAP = 14;
const PANE_GAP = 6;
const COLUMN_GAP = 22;
const RATINGS_WIDTH = 80;
const SINGLE_PANE_WIDTH = 300;

function layoutCaptionedPane(
  pane: SheetNode,
  role: 'reference' | 'remake',
  attempt: Attempt
): SheetNode {
  return createStack(5, [
    pane,
    createStack(0, [
      createText(role === 'remake' ? 'accentCaption' : 'caption', i18n.t(`common.${role}`)),
      createText('label', formatAttemptLabel(attempt, null)),
    ]),
  ]);
}

function layoutPair(remake: Attempt, reference: Attempt, width: number): SheetNode {
  const paneWidth = getColumnWidth(width, 2, PANE_GAP);
  const referencePane: SheetNode = {
    kind: 'pane',
    remake: reference,
    crop: remake.crop,
    width: paneWidth,
    markers: [],
  };
  return createEqualRow(width, PANE_GAP, [
    layoutCaptionedPane(referencePane, 'reference', reference),
    layoutCaptionedPane(layoutPinnedPane(remake, paneWidth), 'remake', remake),
  ]);
}

/** Sections side by side under a rule, or null when all are empty. */
function layoutSectionRow(sections: (SheetNode | null)[], width: number): SheetNode | null {
  const filledSections = sections.filter(section => !!section);
  return filledSections.length > 0
    ? createUnbreakableStack(12, [RULE, createEqualRow(width, COLUMN_GAP, filledSections)])
    : null;
}

function layoutComparedBody(
  remake: Attempt,
  reference: Attempt,
  ratings: SheetNode | null,
  width: number
): (SheetNode | null)[] {
  const pairWidth = ratings ? width - RATINGS_WIDTH - SECTION_GAP : width;
  const pair = layoutPair(remake, reference, pairWidth);
  const photos = ratings
    ? createRow(SECTION_GAP, [
        { width: pairWidth, content: pair },
        { width: RATINGS_WIDTH, content: ratings },
      ])
    : pair;
  return [
    createUnbreakableStack(0, [photos]),
    layoutPinLegend(remake, width),
    layoutSectionRow([layoutNote(remake, 'vsLastNote'), layoutChanges(remake, reference)], width),
    layoutSectionRow([layoutNote(remake, 'pantryNote'), layoutNote(remake, 'methodNote')], width),
  ];
}

/** Without a reference, the pantry stands beside one larger photo, as on a recipe page. */
function layoutSingleBody(
  remake: Attempt,
  ratings: SheetNode | null,
  width: number
): (SheetNode | null)[] {
  const sideSections = [layoutNote(remake, 'pantryNote'), ratings].filter(section => !!section);
  const sideWidth = width - SINGLE_PANE_WIDTH - COLUMN_GAP;
  const pane = layoutPinnedPane(remake, SINGLE_PANE_WIDTH);
  const photo = createRow(COLUMN_GAP, [
    { width: SINGLE_PANE_WIDTH, content: pane },
    { width: sideWidth, content: createStack(SECTION_GAP, sideSections) },
  ]);
  return [
    photo,
    layoutPinLegend(remake, width),
    layoutSectionRow([layoutNote(remake, 'methodNote'), layoutNote(remake, 'vsLastNote')], width),
  ];
}

/** `ratedAttempt` is the attempt that the remake's quality ratings compare with. */
export function layoutRemakeSheet(
  { dish, remake, reference }: Comparison,
  ratedAttempt: Attempt | null,
  paper: Paper
): Sheet {
  const width = getContentWidth(paper);
  const attemptName = i18n.t('common.attempt', { attemptNumber: remake.attemptNumber });
  const date = `${formatWeekday(remake.cookedOn)} ${formatDate(remake.cookedOn, 'long', null)}`;
  const awards = dish.bestRemakeId === remake.id ? [i18n.t('exportFiles.pages.bestAttempt')] : [];
  const masthead = layoutMasthead(
    {
      sheetName: i18n.t('exportFiles.types.remakeSheet'),
      title: dish.name,
      subtitleParts: [attemptName, date, ...awards],
    },
    width
  );
  const ratings = layoutRatings(remake, ratedAttempt);
  const body = reference
    ? layoutComparedBody(remake, reference, ratings, width)
    : layoutSingleBody(remake, ratings, width);
  return {
    title: `${dish.name} · ${attemptName}`,
    paper,
    root: createStack(SECTION_GAP, [masthead, ...body]),
  };
}
