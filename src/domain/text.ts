import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Maximum lengths in graphemes, after trimming. The server enforces the same values. */
export const TEXT_LIMITS = {
  dishName: 60,
  remakeNote: 1000,
  pinLabel: 20,
  pinNote: 140,
  caption: 120,
} as const;

export function getTextLength(text: string): number {
  return countGraphemes(text.trim());
}

/** Characters that Unicode does not decompose, with what a search for them is typed as. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ς: 'σ',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Folds case and accents. Marks that form letters, as in Devanagari or kana, are kept. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ςøłđæœ’]/g, character => SEARCH_EQUIVALENTS[character] ?? character)
    .normalize('NFC');
}
