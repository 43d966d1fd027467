import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** File systems allow 255 bytes a name; the rest is left for a suffix and an extension. */
const MAX_BYTE_COUNT = 160;

/** Reserved in a path or a file URI, control characters, lone surrogates and direction overrides. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%^`[\]{}\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

/** Measures the decomposed form, in which iOS writes file names. */
function countBytes(text: string): number {
  return new TextEncoder().encode(text.normalize('NFD')).length;
}

/** Returns `text` as part of a file name that every platform accepts; empty when nothing is left. */
export function sanitizeFileName(text: string): string {
  // A leading dot would hide the file.
  const safeText = text
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const graphemes = [...splitGraphemes(safeText)];
  while (countBytes(graphemes.join('')) > MAX_BYTE_COUNT) {
    graphemes.pop();
  }
  return graphemes.join('').trim();
}
