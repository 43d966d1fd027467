import type { Attempt } from '@domain/entities';
import { diffNotes, type DiffLine } from '@domain/noteDiff';
import { i18n } from '@translations/i18n';

import {
  createEqualRow,
  createRow,
  createStack,
  createText,
  createUnbreakableStack,
  RULE,
  type SheetNode,
  type TextNode,
} from './sheetNodes';

export interface NoteSection {
  heading: string;
  paragraphs: TextNode[];
}

export const COLUMN_GAP = 22;
const RULE_GAP = 12;
const MARGIN_HEADING_WIDTH = 100;
/** In characters. A longer remark reads better as body text than as a quote. */
const MAX_QUOTE_LENGTH = 160;
/** The text that one of two columns holds before it would leave a hole on the previous page. */
const MAX_COLUMN_LINE_COUNT = 16;
const COLUMN_LINE_LENGTH = 45;

export function getNoteSection(
  remake: Attempt,
  field: 'pantryNote' | 'methodNote' | 'vsLastNote'
): NoteSection | null {
  const note = remake[field].trim();
  const isQuote = field === 'vsLastNote' && note.length <= MAX_QUOTE_LENGTH;
  const paragraphs = [createText(isQuote ? 'quote' : 'body', note)];
  return note ? { heading: i18n.t(`common.notes.${field}`), paragraphs } : null;
}

function layoutDiffLine(line: DiffLine): TextNode {
  const segments = line.flatMap((segment, index): DiffLine => {
    const isReplacement = segment.change === 'added' && line[index - 1]?.change === 'removed';
    return isReplacement ? [{ text: ' ', change: 'same' }, segment] : [segment];
  });
  return { kind: 'text', variant: 'body', segments, align: 'left' };
}

export function getChangesSection(remake: Attempt, reference: Attempt): NoteSection | null {
  const paragraphs = [
    ...diffNotes(reference.pantryNote, remake.pantryNote),
    ...diffNotes(reference.methodNote, remake.methodNote),
  ].map(layoutDiffLine);
  return paragraphs.length > 0
    ? { heading: i18n.t('exportFiles.pages.changes'), paragraphs }
    : null;
}

/** An estimate that chooses between two layouts; either one prints any length in full. */
export function fitsInColumn(sections: NoteSection[]): boolean {
  const lineCount = sections
    .flatMap(section => section.paragraphs)
    .flatMap(({ segments }) =>
      segments
        .map(segment => segment.text)
        .join('')
        .split('\n')
    )
    .reduce((total, line) => total + 1 + Math.floor(line.length / COLUMN_LINE_LENGTH), 0);
  return lineCount <= MAX_COLUMN_LINE_COUNT;
}

export function layoutColumnSection({ heading, paragraphs }: NoteSection): SheetNode {
  return createStack(4, [createText('accentHeading', heading), createStack(0, paragraphs)]);
}

function layoutWideSection({ heading, paragraphs }: NoteSection, width: number): SheetNode {
  const row = createRow(COLUMN_GAP, [
    { width: MARGIN_HEADING_WIDTH, content: createText('accentHeading', heading) },
    { width: width - MARGIN_HEADING_WIDTH - COLUMN_GAP, content: createStack(0, paragraphs) },
  ]);
  return createStack(RULE_GAP, [RULE, row]);
}

/** Short sections stand side by side. Long ones follow each other and may run over a page break. */
export function layoutSections(candidates: (NoteSection | null)[], width: number): SheetNode[] {
  const sections = candidates.filter(section => !!section);
  if (sections.length === 0 || !sections.every(section => fitsInColumn([section]))) {
    return sections.map(section => layoutWideSection(section, width));
  }
  const row = createEqualRow(width, COLUMN_GAP, sections.map(layoutColumnSection));
  return [createUnbreakableStack(RULE_GAP, [RULE, row])];
}
