import { diffArrays } from 'diff';

export interface DiffSegment {
  text: string;
  change: 'same' | 'added' | 'removed';
}

export type DiffLine = DiffSegment[];

/** A space, a number, a word, or one punctuation mark or CJK character. */
const TOKEN_PATTERN = /\d+(?:[.,/]\d+)*|[^ \d,.;:!?()\u3040-\u30ff\u3400-\u9fff]+|./gu;
/** Lines that share less than this are shown as one removed and one added line. */
const MIN_LINE_SIMILARITY = 0.15;

function splitLines(note: string): string[] {
  return note
    .split('\n')
    .map(line => line.trim().replace(/\s+/g, ' '))
    .filter(line => line !== '');
}

function splitTokens(line: string): string[] {
  return line.match(TOKEN_PATTERN) ?? [];
}

/** Returns the share, 0–1, of the shorter line that is in tokens which the other line has too. */
function measureSimilarity(first: string, second: string): number {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  const longerTokens = new Set(splitTokens(longer));
  const sharedTokens = splitTokens(shorter).filter(
    token => token !== ' ' && longerTokens.has(token)
  );
  return sharedTokens.join('').length / shorter.replaceAll(' ', '').length;
}

/** Joins edits that only a space separates, so that a reworded phrase reads as one old and one new. */
function diffWords(before: string, after: string): DiffLine {
  const segments: DiffLine = [];
  let removed = '';
  let added = '';
  const flushEdit = () => {
    segments.push({ text: removed, change: 'removed' }, { text: added, change: 'added' });
    removed = '';
    added = '';
  };

  for (const part of diffArrays(splitTokens(before), splitTokens(after))) {
    const text = part.value.join('');
    if (part.added || part.removed || text === ' ') {
      removed += part.added ? '' : text;
      added += part.removed ? '' : text;
    } else {
      flushEdit();
      segments.push({ text, change: 'same' });
    }
  }
  flushEdit();
  return segments.filter(segment => segment.text !== '');
}

/** Maps each new line to the old line that it is an edit of, closest matches first. */
function pairLines(oldLines: string[], newLines: string[]): Map<string, string> {
  const candidates = newLines
    .flatMap(newLine =>
      oldLines.map(oldLine => ({ newLine, oldLine, score: measureSimilarity(oldLine, newLine) }))
    )
    .filter(({ score }) => score >= MIN_LINE_SIMILARITY)
    .sort((first, second) => second.score - first.score);

  const pairs = new Map<string, string>();
  const unpairedOldLines = new Set(oldLines);
  for (const { newLine, oldLine } of candidates) {
    if (!pairs.has(newLine) && unpairedOldLines.delete(oldLine)) {
      pairs.set(newLine, oldLine);
    }
  }
  return pairs;
}

/**
 * Returns the lines that differ, each as a word diff. Spacing and the order of lines are ignored.
 * A removed segment directly before an added one has no space between them; the view adds it.
 */
export function diffNotes(before: string, after: string): DiffLine[] {
  const beforeLines = splitLines(before);
  const afterLines = splitLines(after);
  const oldLines = beforeLines.filter(line => !afterLines.includes(line));
  const newLines = afterLines.filter(line => !beforeLines.includes(line));
  const pairs = pairLines(oldLines, newLines);
  const editedLines = new Set(pairs.values());
  return [
    ...oldLines.filter(line => !editedLines.has(line)).map(line => diffWords(line, '')),
    ...newLines.map(line => diffWords(pairs.get(line) ?? '', line)),
  ];
}
