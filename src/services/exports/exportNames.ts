import type { ExportRecord } from '@domain/exports';
import { sanitizeFileName } from '@domain/fileNames';
import { getIsoWeekId } from '@domain/isoWeeks';
import { i18n } from '@translations/i18n';
import { formatWeekRange } from '@translations/weekLabels';

import type { ExportSource } from './exportSource';

type ExportNames = Pick<ExportRecord, 'sourceId' | 'title' | 'fileName'>;

function getNameStem(title: string): string {
  return sanitizeFileName(title) || i18n.t('common.appName');
}

export function getExportNames(source: ExportSource): ExportNames {
  switch (source.type) {
    case 'remakeSheet':
    case 'pair': {
      const { dish, remake, reference } = source.comparison;
      const { attemptNumber } = remake;
      const suffix =
        source.type === 'pair' && reference
          ? i18n.t('exportFiles.fileSuffixes.pair', {
              attemptNumber,
              referenceNumber: reference.attemptNumber,
            })
          : i18n.t('exportFiles.fileSuffixes.remakeSheet', { attemptNumber });
      return { sourceId: remake.id, title: dish.name, fileName: getNameStem(dish.name) + suffix };
    }
    case 'chapterStrip': {
      const { id, name } = source.dish;
      const suffix = i18n.t('exportFiles.fileSuffixes.chapterStrip');
      return { sourceId: id, title: name, fileName: getNameStem(name) + suffix };
    }
    case 'weekBoard': {
      const title = formatWeekRange(source.weekStart);
      const suffix = i18n.t('exportFiles.fileSuffixes.weekBoard');
      return {
        sourceId: getIsoWeekId(source.weekStart),
        title,
        fileName: getNameStem(title) + suffix,
      };
    }
  }
}
