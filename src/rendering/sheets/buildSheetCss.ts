import type { FontName } from '@adapters/output';
import { SHEET_COLORS, SHEET_METRICS, SHEET_TEXT_STYLES } from '@styles/sheetStyles';

import { getContentWidth, type Paper } from './paper';

/** TrueType files in base64. */
export type SheetFonts = Record<FontName, string>;

/** Scripts that our fonts lack fall back to the system's. */
const FONT_STACKS: Record<FontName, string> = {
  heading: "600 1em 'Sheet heading', serif",
  body: "400 1em 'Sheet body', sans-serif",
  bodyBold: "600 1em 'Sheet bodyBold', sans-serif",
};

function buildFontFaces(fonts: SheetFonts): string[] {
  return Object.entries(fonts).map(
    ([name, base64]) => `@font-face {
      font-family: 'Sheet ${name}';
      font-weight: ${name === 'body' ? 400 : 600};
      src: url(data:font/ttf;base64,${base64});
    }`
  );
}

function buildTextRules(): string[] {
  return Object.entries(SHEET_TEXT_STYLES).map(
    ([variant, style]) => `.${variant} {
      font: ${FONT_STACKS[style.font]};
      font-size: ${style.fontSize}pt;
      line-height: ${style.lineHeight}pt;
      color: ${style.color};
    }`
  );
}

/**
 * WebKit prints at its own scale unless the content is wider than that, so the body has the exact
 * printable width. Rows are tables, which WebKit paginates more reliably than flex containers.
 * Ligatures are off so that copied and searched text keeps its letters.
 */
export function buildSheetCss(paper: Paper, fonts: SheetFonts): string {
  const { markerSize, markerBorderWidth, markerFontSize, paneRadius, ruleWidth } = SHEET_METRICS;
  return `
    ${buildFontFaces(fonts).join('\n')}
    ${buildTextRules().join('\n')}
    @page { margin: ${paper.margin}pt; }
    * { box-sizing: border-box; margin: 0; font-variant-ligatures: none !important; }
    body {
      width: ${getContentWidth(paper)}pt;
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    p { white-space: pre-wrap; overflow-wrap: anywhere; }
    del { color: ${SHEET_COLORS.removedText}; }
    ins {
      font: ${FONT_STACKS.bodyBold};
      line-height: inherit;
      color: ${SHEET_COLORS.addedText};
      text-decoration: none;
    }
    .unbreakable, .pane { break-inside: avoid; }
    .row { display: table; table-layout: fixed; }
    .cell { display: table-cell; vertical-align: top; }
    .rule { border-top: ${ruleWidth}pt solid ${SHEET_COLORS.rule}; }
    .pane { position: relative; border-radius: ${paneRadius}pt; background: ${SHEET_COLORS.blank}; }
    .pane img { display: block; width: 100%; height: 100%; border-radius: inherit; }
    .marker {
      width: ${markerSize}pt;
      height: ${markerSize}pt;
      border: ${markerBorderWidth}pt solid ${SHEET_COLORS.markerBorder};
      border-radius: 50%;
      background: ${SHEET_COLORS.marker};
      color: ${SHEET_COLORS.onMarker};
      font: ${FONT_STACKS.bodyBold};
      font-size: ${markerFontSize}pt;
      line-height: ${markerSize - 2 * markerBorderWidth}pt;
      text-align: center;
    }
    .pane .marker { position: absolute; margin: -${markerSize / 2}pt; }
  `;
}
