import type { PageLayout } from '@adapters/output';

export interface Paper extends PageLayout {
  name: 'a4' | 'letter';
}

const MARGIN = 42;
const A4: Paper = { name: 'a4', width: 595, height: 842, margin: MARGIN };
const LETTER: Paper = { name: 'letter', width: 612, height: 792, margin: MARGIN };

/** The regions for which Unicode CLDR's `paperSize` is US Letter. */
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGIONS.has(regionCode) ? LETTER : A4;
}

export function getContentWidth(paper: Paper): number {
  return paper.width - 2 * paper.margin;
}
