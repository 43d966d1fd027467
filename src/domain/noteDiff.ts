import { diffArrays } from 'diff';

export interface DiffSegment {
  text: string;
  change: 'same' | 'added' | 'removed';
}

export type DiffLine = DiffSegment[];

/** A line break, a run of spaces, one CJK character, a number, a word or a punctuation mark. */
const TOKEN_PATTERN =
  /\n|[^\S\n]+|[\u3040-\u30ff\u3400-\u9fff]|\d+(?:[.,/]\d+)*|[,.;:!?()]|[^\s\d,.;:!?()\u3040-\u30ff\u3400-\u9fff]+/gu;

function splitLines(note: string): string[] {
  return note
    .split('\n')
    .map(line => line.trim().replace(/\s+/g, ' '))
    .filter(line => line !== '');
}

function splitTokens(lines: string[]): string[] {
  return lines.join('\n').match(TOKEN_PATTERN) ?? [];
}

/** Joins edits that only spaces separate, so that a reworded phrase reads as one old and one new. */
function diffWords(before: string[], after: string[]): DiffSegment[] {
  const segments: DiffSegment[] = [];
  let removed = '';
  let added = '';
  const flushEdit = () => {
    segments.push({ text: removed, change: 'removed' }, { text: added, change: 'added' });
    removed = '';
    added = '';
  };

  const parts = diffArrays(splitTokens(before), splitTokens(after));
  for (const [index, part] of parts.entries()) {
    const text = part.value.join('');
    const isSpaceBetweenEdits = text === ' ' && index > 0 && index < parts.length - 1;
    if (part.added || part.removed || isSpaceBetweenEdits) {
      removed += part.added ? '' : text;
      added += part.removed ? '' : text;
    } else {
      flushEdit();
      segments.push({ text, change: 'same' });
    }
  }
  flushEdit();
  return segments;
}

function groupByLine(segments: DiffSegment[]): DiffLine[] {
  const lines: DiffLine[] = [[]];
  for (const { text, change } of segments) {
    for (const [index, lineText] of text.split('\n').entries()) {
      if (index > 0) {
        lines.push([]);
      }
      const isBlankEdit = change !== 'same' && lineText.trim() === '';
      if (lineText !== '' && !isBlankEdit) {
        lines.at(-1)?.push({ text: lineText, change });
      }
    }
  }
  return lines;
}

/**
 * Returns the lines that differ, each as a word diff. Spacing and the order of lines are ignored.
 * A removed segment directly before an added one has no space between them; the view adds it.
 */
export function diffNotes(before: string, after: string): DiffLine[] {
  const beforeLines = splitLines(before);
  const afterLines = splitLines(after);
  const segments = diffWords(
    beforeLines.filter(line => !afterLines.includes(line)),
    afterLines.filter(line => !beforeLines.includes(line))
  );
  return groupByLine(segments).filter(line => line.some(segment => segment.change !== 'same'));
}
