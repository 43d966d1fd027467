import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Remake } from './entities';
import { normalizeSearchText } from './text';

/** One line of a remake's text, split around the part that a search term matched. */
export interface SearchExcerpt {
  prefix: string;
  match: string;
  suffix: string;
  isFromPin: boolean;
}

/** In graphemes. Keeps the match on the first lines of a narrow card. */
const MAX_PREFIX_LENGTH = 18;

/** Returns the normalized words of `searchText`. A result must contain each of them. */
export function parseSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
}

function splitLineAtTerm(line: string, term: string): Omit<SearchExcerpt, 'isFromPin'> {
  const matchStart = normalizeSearchText(line).indexOf(term);
  const prefix: string[] = [];
  let match = '';
  let suffix = '';
  // Normalizing changes lengths, so `offset` tracks each grapheme's index in the normalized line.
  let offset = 0;
  for (const grapheme of splitGraphemes(line)) {
    const nextOffset = offset + normalizeSearchText(grapheme).length;
    if (nextOffset <= matchStart) {
      prefix.push(grapheme);
    } else if (offset < matchStart + term.length) {
      match += grapheme;
    } else {
      suffix += grapheme;
    }
    offset = nextOffset;
  }
  const visiblePrefix = prefix.slice(-MAX_PREFIX_LENGTH).join('');
  const isShortened = prefix.length > MAX_PREFIX_LENGTH;
  return {
    prefix: isShortened ? `…${visiblePrefix.replace(/^\S*\s/, '')}` : visiblePrefix,
    match,
    suffix,
  };
}

/** Explains a search result. Returns null when `dishName` alone contains every term. */
export function findSearchExcerpt(
  remake: Pick<Remake, 'pantryNote' | 'methodNote' | 'vsLastNote' | 'pins'>,
  dishName: string,
  searchText: string
): SearchExcerpt | null {
  const searchName = normalizeSearchText(dishName);
  const term = parseSearchTerms(searchText).find(candidate => !searchName.includes(candidate));
  if (term === undefined) {
    return null;
  }
  const pinLines = remake.pins.map(pin => (pin.note ? `${pin.label}: ${pin.note}` : pin.label));
  const noteLines = [remake.vsLastNote, remake.pantryNote, remake.methodNote]
    .join('\n')
    .split('\n');
  const line = [...pinLines, ...noteLines].find(text => normalizeSearchText(text).includes(term));
  return line ? { ...splitLineAtTerm(line, term), isFromPin: pinLines.includes(line) } : null;
}
