import { diffWordsWithSpace } from 'diff';

import type { Side } from './conflicts';

export interface TextSegment {
  text: string;
  /** True when the other version lacks this text. */
  isDifferent: boolean;
}

/** The number of words that stay on each side of a difference. */
const CONTEXT_WORD_COUNT = 8;

function abbreviateSharedText(text: string, isFirst: boolean, isLast: boolean): string {
  const words = text.match(/\s*\S+\s*/g) ?? [];
  const leadingCount = isFirst ? 0 : CONTEXT_WORD_COUNT;
  const trailingCount = isLast ? 0 : CONTEXT_WORD_COUNT;
  if (words.length <= leadingCount + trailingCount + CONTEXT_WORD_COUNT) {
    return text;
  }
  const leadingText = words.slice(0, leadingCount).join('');
  const trailingText = words.slice(words.length - trailingCount).join('');
  return `${leadingText}…${isLast ? '' : ' '}${trailingText}`;
}

/** Marks the words in which two texts differ. Long shared passages shrink, so that both fit. */
export function compareTexts({ local, remote }: Record<Side, string>): Record<Side, TextSegment[]> {
  const segments: Record<Side, TextSegment[]> = { local: [], remote: [] };
  const parts = diffWordsWithSpace(local, remote);
  for (const [index, { value, added, removed }] of parts.entries()) {
    if (added || removed) {
      segments[added ? 'remote' : 'local'].push({ text: value, isDifferent: true });
    } else {
      const text = abbreviateSharedText(value, index === 0, index === parts.length - 1);
      segments.local.push({ text, isDifferent: false });
      segments.remote.push({ text, isDifferent: false });
    }
  }
  return segments;
}
