import { createJpegDataUri } from '@domain/dataUri';
import { getPaneSize } from '@domain/geometry';
import { i18n } from '@translations/i18n';

import { buildSheetCss, type SheetFonts } from './buildSheetCss';
import type { PaneNode, Sheet, SheetColumn, SheetNode, TextNode } from './sheetNodes';

type PaneJpegs = ReadonlyMap<PaneNode, Uint8Array>;

const SEGMENT_TAGS = { same: 'span', added: 'ins', removed: 'del' };

/** All text passes through here, and none is written into an attribute. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function buildText({ variant, segments, align }: TextNode): string {
  const content = segments.map(({ text, change }) => {
    const tag = SEGMENT_TAGS[change];
    return `<${tag}>${escapeHtml(text)}</${tag}>`;
  });
  return `<p class="${variant}" dir="auto" style="text-align:${align}">${content.join('')}</p>`;
}

function buildPaneBox(width: number, content: string): string {
  const { height } = getPaneSize(width);
  return `<div class="pane" style="width:${width}pt;height:${height}pt">${content}</div>`;
}

function buildPane(pane: PaneNode, paneJpegs: PaneJpegs): string {
  const jpegBytes = paneJpegs.get(pane);
  if (!jpegBytes) {
    throw new Error(`paneJpegs has no image for photo ${pane.remake.photo.fileName}`);
  }
  const markers = pane.markers.map(
    ({ pinNumber, x, y }) => `<div class="marker" style="left:${x}pt;top:${y}pt">${pinNumber}</div>`
  );
  const image = `<img alt="" src="${createJpegDataUri(jpegBytes)}">`;
  return buildPaneBox(pane.width, image + markers.join(''));
}

function buildCell({ width, content }: SheetColumn, gap: number, paneJpegs: PaneJpegs): string {
  const style = `width:${width + gap}pt;padding-left:${gap}pt`;
  return `<div class="cell" style="${style}">${content ? buildNode(content, paneJpegs) : ''}</div>`;
}

function buildNode(node: SheetNode, paneJpegs: PaneJpegs): string {
  switch (node.kind) {
    case 'text':
      return buildText(node);
    case 'pane':
      return buildPane(node, paneJpegs);
    case 'blankPane':
      return buildPaneBox(node.width, '');
    case 'marker':
      return `<div class="marker">${node.pinNumber}</div>`;
    case 'rule':
      return '<div class="rule"></div>';
    case 'row': {
      const cells = node.columns.map((column, index) =>
        buildCell(column, index === 0 ? 0 : node.gap, paneJpegs)
      );
      // A table keeps its columns' widths only when it has a width of its own.
      const width = node.columns.reduce(
        (total, column) => total + column.width + node.gap,
        -node.gap
      );
      return `<div class="row" style="width:${width}pt">${cells.join('')}</div>`;
    }
    case 'stack': {
      // Gaps are top margins, because a trailing margin can spill onto a blank page.
      const children = node.children.map(
        (child, index) =>
          `<div style="margin-top:${index === 0 ? 0 : node.gap}pt">${buildNode(child, paneJpegs)}</div>`
      );
      return `<div class="${node.isUnbreakable ? 'unbreakable' : ''}">${children.join('')}</div>`;
    }
  }
}

/** Returns a document that loads nothing: its fonts and photos are inlined. */
export function buildSheetHtml(sheet: Sheet, fonts: SheetFonts, paneJpegs: PaneJpegs): string {
  return `<!DOCTYPE html>
<html lang="${i18n.language}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(sheet.title)}</title>
<style>${buildSheetCss(sheet.paper, fonts)}</style>
</head>
<body>${buildNode(sheet.root, paneJpegs)}</body>
</html>`;
}
