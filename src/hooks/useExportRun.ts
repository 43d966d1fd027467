import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '@api/ApiError';
import { AppError, type AppErrorCode } from '@domain/AppError';
import {
  findResumableExport,
  type ExportRecord,
  type ExportRequest,
  type ExportStatus,
} from '@domain/exports';
import type { Sheet } from '@rendering/sheets/sheetNodes';
import { finishExport, storeExport, type ExportOutcome } from '@services/exports/exportPipeline';
import { loadExportContent, type ExportContent } from '@services/exports/exportSource';
import { layoutSheet, type SheetSource } from '@services/exports/renderExport';

import { useCoinBalance } from './useCoinBalance';
import { useExports, useShareExport } from './useExports';
import { useKitchen } from './useKitchen';

export interface ExportRun {
  /** The last step that finished; null unless the export is running. */
  progress: ExportStatus | null;
  /** Stays at its value before the spend until the cook has the file or the coins. */
  balance: number | null;
  outcome: ExportOutcome | undefined;
  /** Why the outcome is `cancelled`, where that is known. */
  cancellationCode: ApiError['code'] | AppErrorCode;
  /** A failure before any spend. */
  error: Error | null;
  /** Continues the same export after an interruption. */
  start(): void;
}

export function useExportContent(request: ExportRequest): UseQueryResult<ExportContent> {
  const kitchen = useKitchen();
  return useQuery({
    queryKey: ['log', 'exportContent', request],
    queryFn: () => loadExportContent(kitchen, request),
    placeholderData: keepPreviousData,
  });
}

export function useSheetLayout(source: SheetSource): Sheet {
  return layoutSheet(useKitchen(), source);
}

function getOutcome(record: ExportRecord): ExportOutcome {
  return record.status === 'completed'
    ? { status: 'completed', record }
    : { status: 'interrupted', record, cause: null };
}

/** Runs an export, then calls `onCompleted` and opens the share sheet. */
export function useExportRun(request: ExportRequest, onCompleted: () => void): ExportRun {
  const kitchen = useKitchen();
  const currentBalance = useCoinBalance();
  const records = useExports().data;
  const share = useShareExport();
  const [started, setStarted] = useState<{ exportId: string; balance: number | null } | null>(null);

  const run = useMutation({
    async mutationFn() {
      const exportId = started?.exportId ?? (await storeExport(kitchen, request)).id;
      setStarted(started ?? { exportId, balance: currentBalance });
      return finishExport(kitchen, exportId);
    },
    onSuccess(outcome) {
      if (outcome.status === 'cancelled') {
        setStarted(null);
      } else if (outcome.status === 'completed') {
        kitchen.adapters.haptics.playLightImpact();
        onCompleted();
        share.mutate(outcome.record);
      }
    },
    meta: { showsErrorInline: true },
  });

  // A reopened sheet continues an interrupted export. The balance before its spend is unknown.
  const resumable = findResumableExport(records ?? [], request);
  if (resumable && !started && run.isIdle) {
    setStarted({ exportId: resumable.id, balance: null });
  }

  const record = records?.find(item => item.id === started?.exportId);
  // After an interruption, the recovery may complete the export while its sheet is still open.
  const outcome =
    record && (run.isIdle || record.status === 'completed') ? getOutcome(record) : run.data;
  const cause = outcome?.status === 'cancelled' ? outcome.cause : null;
  return {
    progress: run.isPending ? (record?.status ?? 'stored') : null,
    balance: started ? started.balance : currentBalance,
    outcome,
    cancellationCode: cause instanceof ApiError || cause instanceof AppError ? cause.code : null,
    error: run.error,
    start: () => run.mutate(),
  };
}
