import { isPdfExport, type ExportRecord } from '@domain/exports';
import { sanitizeFileName } from '@domain/fileNames';
import { getIsoWeekId } from '@domain/isoWeeks';
import { i18n } from '@translations/i18n';
import { formatWeekRange } from '@translations/weekLabels';

import type { ExportSource } from './exportSource';

type ExportNames = Pick<ExportRecord, 'sourceId' | 'title' | 'attemptLabel' | 'fileName'>;

function describeSource(source: ExportSource): Omit<ExportNames, 'fileName'> {
  switch (source.type) {
    case 'remakeSheet':
    case 'pair': {
      const { dish, remake, reference } = source.comparison;
      const { attemptNumber } = remake;
      const attemptLabel =
        source.type === 'pair' && reference
          ? i18n.t('exportFiles.attemptPair', {
              attemptNumber,
              referenceNumber: reference.attemptNumber,
            })
          : i18n.t('common.attempt', { attemptNumber });
      return { sourceId: remake.id, title: dish.name, attemptLabel };
    }
    case 'chapterStrip':
      return { sourceId: source.dish.id, title: source.dish.name, attemptLabel: null };
    case 'weekBoard': {
      const title = formatWeekRange(source.weekStart);
      return { sourceId: getIsoWeekId(source.weekStart), title, attemptLabel: null };
    }
  }
}

export function getExportNames(source: ExportSource): ExportNames {
  const description = describeSource(source);
  const stem = sanitizeFileName(description.title) || i18n.t('common.appName');
  const suffix = description.attemptLabel ?? i18n.t(`exportFiles.types.${source.type}`);
  const extension = isPdfExport(source.type) ? 'pdf' : 'jpg';
  return { ...description, fileName: `${stem} – ${suffix}.${extension}` };
}
