import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { PillButton } from '@components/atomic/PillButton';
import { ExportSheet } from '@components/dialogs/ExportSheet';
import { EXPORT_COSTS, type ExportRequest } from '@domain/exports';

import { CoinAmount } from '../coins/CoinAmount';

interface ExportButtonProps {
  label: string;
  request: ExportRequest;
  style?: StyleProp<ViewStyle>;
}

/** Shows an export's cost and opens its sheet. */
export function ExportButton({ label, request, style }: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cost = EXPORT_COSTS[request.type];
  return (
    <>
      <PillButton
        variant='tonal'
        label={label}
        accessibilityLabel={t('exportFiles.buttonLabel', { label, cost })}
        trailing={<CoinAmount amount={cost} />}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      {isSheetOpen && <ExportSheet request={request} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
