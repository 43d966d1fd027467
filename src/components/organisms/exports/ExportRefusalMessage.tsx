import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@components/atomic/AppIcon';
import { EmptyState } from '@components/molecules/EmptyState';
import type { ExportRefusal } from '@services/exports/exportSource';

const ICONS: Record<ExportRefusal, [IconName, IconName]> = {
  deleted: ['silverware-variant', 'trash-can-outline'],
  noReference: ['help', 'silverware-variant'],
  noAttempts: ['filmstrip', 'camera-plus-outline'],
  emptyWeek: ['calendar-blank-outline', 'camera-plus-outline'],
};

interface ExportRefusalMessageProps {
  refusal: ExportRefusal;
}

export function ExportRefusalMessage({ refusal }: ExportRefusalMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icons={ICONS[refusal]}
      title={t(`exportFiles.refusals.${refusal}.title`)}
      message={t(`exportFiles.refusals.${refusal}.message`)}
    />
  );
}
