import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinAmount } from '@components/organisms/coins/CoinAmount';
import { EXPORT_COSTS, type ExportRequest } from '@domain/exports';

import { Sheet } from './Sheet';

interface ExportSheetProps {
  request: ExportRequest;
  onClose(): void;
}

export function ExportSheet({ request, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`exportFiles.types.${request.type}`)} onClose={onClose}>
      <CoinAmount amount={EXPORT_COSTS[request.type]} />
    </Sheet>
  );
}
