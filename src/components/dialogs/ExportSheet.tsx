import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@components/atomic/Skeleton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { ExportCheckout } from '@components/organisms/exports/ExportCheckout';
import { ExportPreview } from '@components/organisms/exports/ExportPreview';
import { ExportRefusalMessage } from '@components/organisms/exports/ExportRefusalMessage';
import { StripAttemptPicker } from '@components/organisms/exports/StripAttemptPicker';
import type { ExportRequest } from '@domain/exports';
import { useExportContent, useExportRun } from '@hooks/useExportRun';

import { Sheet } from './Sheet';

interface ExportSheetProps {
  request: ExportRequest;
  onClose(): void;
}

/** Previews an export, takes the cook's confirmation, and hands the file to the share sheet. */
export function ExportSheet({ request: initialRequest, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState(initialRequest);
  const contentQuery = useExportContent(request);
  const run = useExportRun(request, onClose);
  const content = contentQuery.data;
  const isRunning = run.progress !== null;

  function renderAttemptPicker(): ReactElement | null {
    if (request.type !== 'chapterStrip' || content?.type !== 'chapterStrip') {
      return null;
    }
    return (
      <StripAttemptPicker
        dishId={request.dishId}
        selectedIds={request.remakeIds ?? content.attempts.map(attempt => attempt.id)}
        isDisabled={isRunning || (!!run.outcome && run.outcome.status !== 'cancelled')}
        onChange={remakeIds => setRequest({ ...request, remakeIds })}
      />
    );
  }

  return (
    <Sheet
      title={t(`exportFiles.types.${request.type}`)}
      isDismissible={!isRunning}
      onClose={onClose}
    >
      {contentQuery.isPending && <Skeleton style={styles.skeleton} />}
      {contentQuery.isError && (
        <ErrorNotice error={contentQuery.error} onRetry={() => void contentQuery.refetch()} />
      )}
      {content?.type === 'refusal' && <ExportRefusalMessage refusal={content.refusal} />}
      {content && content.type !== 'refusal' && (
        <>
          <ExportPreview source={content} />
          {renderAttemptPicker()}
          <ExportCheckout request={request} run={run} onClose={onClose} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 320 },
});
