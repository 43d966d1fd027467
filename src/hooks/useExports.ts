import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ExportRecord } from '@domain/exports';
import { cancelExport, finishExport, type ExportOutcome } from '@services/exports/exportPipeline';
import {
  deleteExport,
  getExportThumbnailPath,
  loadExports,
  shareExport,
} from '@services/exports/exportRecords';
import { showSnackbar } from '@stores/snackbarStore';
import { getErrorMessage } from '@translations/errorMessages';

import { useKitchen } from './useKitchen';

/** This phone's exports, newest first. */
export function useExports(): UseQueryResult<ExportRecord[]> {
  const kitchen = useKitchen();
  return useQuery({ queryKey: ['exports', 'list'], queryFn: () => loadExports(kitchen) });
}

/** Null until the export is completed. */
export function useExportThumbnailUri(record: ExportRecord): string | null {
  const { id, adapters } = useKitchen();
  return record.status === 'completed'
    ? adapters.files.getUri(getExportThumbnailPath(id, record.id))
    : null;
}

export function useShareExport(): UseMutationResult<void, Error, ExportRecord> {
  const kitchen = useKitchen();
  return useMutation({ mutationFn: (record: ExportRecord) => shareExport(kitchen, record) });
}

/** Takes the id of a completed export. */
export function useDeleteExport(): UseMutationResult<void, Error, string> {
  const kitchen = useKitchen();
  return useMutation({ mutationFn: (exportId: string) => deleteExport(kitchen, exportId) });
}

/** Returns a function that tells the outcome of an export whose sheet is closed. */
export function useAnnounceExport(): (outcome: ExportOutcome) => void {
  const { t } = useTranslation();
  const { haptics } = useKitchen().adapters;
  const share = useShareExport().mutate;
  return outcome => {
    if (outcome.status === 'completed') {
      const type = t(`exportFiles.types.${outcome.record.request.type}`);
      haptics.playLightImpact();
      showSnackbar({
        text: t('exportFiles.recovery.completed', { type }),
        action: { label: t('exportFiles.list.share'), onPress: () => share(outcome.record) },
      });
    } else if (outcome.status === 'cancelled') {
      showSnackbar({ text: t('exportFiles.recovery.refunded') });
    } else {
      showSnackbar({ text: getErrorMessage(outcome.cause) });
    }
  };
}

export interface Settlement {
  exportId: string;
  action: 'finish' | 'cancel';
}

/** Finishes or cancels an unfinished export. */
export function useSettleExport(): UseMutationResult<ExportOutcome, Error, Settlement> {
  const kitchen = useKitchen();
  const announceExport = useAnnounceExport();
  return useMutation({
    mutationFn: ({ exportId, action }: Settlement) =>
      action === 'finish' ? finishExport(kitchen, exportId) : cancelExport(kitchen, exportId),
    onSuccess: announceExport,
  });
}
