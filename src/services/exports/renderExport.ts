import { AppError } from '@domain/AppError';
import type { ExportRecord } from '@domain/exports';
import type { SheetFonts } from '@rendering/sheets/buildSheetCss';
import { buildSheetHtml } from '@rendering/sheets/buildSheetHtml';
import { getPaper } from '@rendering/sheets/paper';
import { layoutRemakeSheet } from '@rendering/sheets/remakeSheet';
import { listPaneNodes, type PaneNode, type Sheet } from '@rendering/sheets/sheetNodes';
import { layoutWeekBoardSheet } from '@rendering/sheets/weekBoardSheet';

import { renderChapterStripJpeg, renderCompositeJpeg, renderPaneJpeg } from '../imageService';
import type { Kitchen, KitchenContext } from '../Kitchen';
import { getMediaPath } from '../kitchenPaths';
import { getExportPath, getExportThumbnailPath } from './exportRecords';
import { listSourceAttempts, type ExportSource } from './exportSource';

export type SheetSource = Extract<ExportSource, { type: 'remakeSheet' | 'weekBoard' }>;

const PAIR_OPTIONS = { edgeLength: 2160, quality: 0.92 };
/** 288 pixels an inch. */
const PIXELS_PER_POINT = 4;
/** In pixels. */
const THUMBNAIL_WIDTH = 180;

/** Rejects with `photo_unavailable` unless every photo that the file shows is on this phone. */
export async function downloadSourcePhotos(kitchen: Kitchen, source: ExportSource): Promise<void> {
  const { files } = kitchen.adapters;
  for (const { photo } of listSourceAttempts(source)) {
    const path = getMediaPath(kitchen.id, photo.fileName);
    if (!(await files.exists(path))) {
      await kitchen.sync.downloadMediaFile(photo.fileName);
    }
    if (!(await files.exists(path))) {
      throw new AppError('photo_unavailable', `photo ${photo.fileName} is not on this phone`);
    }
  }
}

/** The one layout that both the PDF and its preview are drawn from. */
export function layoutSheet(kitchen: KitchenContext, source: SheetSource): Sheet {
  const paper = getPaper(kitchen.adapters.configuration.regionCode);
  return source.type === 'remakeSheet'
    ? layoutRemakeSheet(source.comparison, source.ratedAttempt, paper)
    : layoutWeekBoardSheet(source.weekStart, source.comparisons, paper);
}

async function printSheet(kitchen: Kitchen, sheet: Sheet): Promise<string> {
  const { printer } = kitchen.adapters;
  const fonts: SheetFonts = {
    heading: await printer.readFontBase64('heading'),
    body: await printer.readFontBase64('body'),
    bodyBold: await printer.readFontBase64('bodyBold'),
  };
  // One at a time, so that a full week holds one decoded photo in memory.
  const paneJpegs = new Map<PaneNode, Uint8Array>();
  for (const pane of listPaneNodes(sheet.root)) {
    const pixelWidth = Math.round(pane.width * PIXELS_PER_POINT);
    paneJpegs.set(pane, await renderPaneJpeg(kitchen, pane.remake, pane.crop, pixelWidth));
  }
  return printer.printToPdf(buildSheetHtml(sheet, fonts, paneJpegs), sheet.paper);
}

async function writeFile(kitchen: Kitchen, source: ExportSource, path: string): Promise<void> {
  const { files } = kitchen.adapters;
  switch (source.type) {
    case 'remakeSheet':
    case 'weekBoard':
      return files.moveFromUri(await printSheet(kitchen, layoutSheet(kitchen, source)), path);
    case 'pair':
      return files.writeBytes(
        path,
        await renderCompositeJpeg(kitchen, source.comparison, PAIR_OPTIONS)
      );
    case 'chapterStrip':
      return files.writeBytes(
        path,
        await renderChapterStripJpeg(kitchen, source.dish, source.attempts, { isPreview: false })
      );
  }
}

/** Writes the export's file, and a thumbnail of its own that outlives the remake's photo. */
export async function renderExport(
  kitchen: Kitchen,
  record: ExportRecord,
  source: ExportSource
): Promise<void> {
  await writeFile(kitchen, source, getExportPath(kitchen.id, record));
  const [attempt] = listSourceAttempts(source);
  if (attempt) {
    await kitchen.adapters.files.writeBytes(
      getExportThumbnailPath(kitchen.id, record.id),
      await renderPaneJpeg(kitchen, attempt, attempt.crop, THUMBNAIL_WIDTH)
    );
  }
}
