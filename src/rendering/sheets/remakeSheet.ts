import type { Attempt, Comparison } from '@domain/entities';
import { formatAttemptLabel, formatDate, formatWeekday } from '@translations/dateLabels';
import { i18n } from '@translations/i18n';

import { layoutMasthead } from './masthead';
import {
  COLUMN_GAP,
  fitsInColumn,
  getChangesSection,
  getNoteSection,
  layoutColumnSection,
  layoutSections,
} from './noteSections';
import { getContentWidth, type Paper } from './paper';
import { layoutPinLegend, layoutPinnedPane } from './pinSections';
import { layoutRatings } from './ratingSections';
import {
  createEqualRow,
  createRow,
  createStack,
  createText,
  createUnbreakableStack,
  getColumnWidth,
  type Sheet,
  type SheetNode,
} from './sheetNodes';

const SECTION_GAP = 14;
const PANE_GAP = 6;
const RATINGS_WIDTH = 80;
const SINGLE_PANE_WIDTH = 330;
/** Leaves space for a two-line title on US Letter. */
const CENTERED_PANE_WIDTH = 400;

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
    ...layoutSections(
      [getNoteSection(remake, 'vsLastNote'), getChangesSection(remake, reference)],
      width
    ),
    ...layoutSections(
      [getNoteSection(remake, 'pantryNote'), getNoteSection(remake, 'methodNote')],
      width
    ),
  ];
}

function layoutSinglePhoto(remake: Attempt, sideNodes: SheetNode[], width: number): SheetNode {
  if (sideNodes.length === 0) {
    const margin = { width: (width - CENTERED_PANE_WIDTH) / 2, content: null };
    const pane = layoutPinnedPane(remake, CENTERED_PANE_WIDTH);
    return createRow(0, [margin, { width: CENTERED_PANE_WIDTH, content: pane }, margin]);
  }
  return createRow(COLUMN_GAP, [
    { width: SINGLE_PANE_WIDTH, content: layoutPinnedPane(remake, SINGLE_PANE_WIDTH) },
    { width: width - SINGLE_PANE_WIDTH - COLUMN_GAP, content: createStack(SECTION_GAP, sideNodes) },
  ]);
}

/** Without a reference, a short recipe stands beside one larger photo. */
function layoutSingleBody(
  remake: Attempt,
  ratings: SheetNode | null,
  width: number
): (SheetNode | null)[] {
  const recipe = [
    getNoteSection(remake, 'pantryNote'),
    getNoteSection(remake, 'methodNote'),
  ].filter(section => !!section);
  const isRecipeBesidePhoto = !ratings && fitsInColumn(recipe);
  const sideNodes = isRecipeBesidePhoto ? recipe.map(layoutColumnSection) : [ratings];
  return [
    layoutSinglePhoto(
      remake,
      sideNodes.filter(node => !!node),
      width
    ),
    layoutPinLegend(remake, width),
    ...layoutSections([getNoteSection(remake, 'vsLastNote')], width),
    ...layoutSections(isRecipeBesidePhoto ? [] : recipe, width),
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
