import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { InlineNotice } from '@components/molecules/InlineNotice';
import { EXPORT_COSTS, type ExportRequest } from '@domain/exports';
import type { ExportRun } from '@hooks/useExportRun';
import { useIsOnline } from '@hooks/useIsOnline';
import { layout } from '@styles/layout';

import { ExportCostSummary } from './ExportCostSummary';
import { ExportFailureNotice } from './ExportFailureNotice';

interface ExportCheckoutProps {
  request: ExportRequest;
  run: ExportRun;
  /** Closes the sheet, which would otherwise cover the Coin pot. */
  onClose(): void;
}

/** The cost of an export and the one action that is open to the cook. */
export function ExportCheckout({ request, run, onClose }: ExportCheckoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { balance, progress, outcome } = run;
  const cost = EXPORT_COSTS[request.type];
  const missingCoinCount = balance === null ? 0 : cost - balance;
  const isBalanceTooLow = missingCoinCount > 0 || run.cancellationCode === 'insufficient_coins';

  function openCoinBalance(): void {
    onClose();
    navigation.navigate('CoinBalance');
  }

  function getConfirmLabel(): string {
    if (progress) {
      return t(`exportFiles.progress.${progress}`);
    }
    if (outcome?.status === 'completed') {
      return t('exportFiles.list.share');
    }
    return outcome?.status === 'interrupted'
      ? t('common.retry')
      : t('exportFiles.confirm', { cost });
  }

  return (
    <>
      <ExportCostSummary cost={cost} balance={balance} />
      <ExportFailureNotice run={run} cost={cost} />
      {!isOnline && <InlineNotice icon='cloud-off-outline' message={t('exportFiles.offline')} />}
      {isOnline && isBalanceTooLow ? (
        <>
          <InlineNotice
            tone='warning'
            icon='circle-multiple-outline'
            message={t('exportFiles.notEnoughCoins')}
          />
          <PillButton label={t('coins.title')} onPress={openCoinBalance} />
        </>
      ) : (
        <PillButton
          label={getConfirmLabel()}
          isLoading={progress !== null}
          isDisabled={!isOnline && progress === null}
          onPress={() => run.start()}
        />
      )}
      <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.centerText}>
        {missingCoinCount > 0
          ? t('exportFiles.missingCoins', { count: missingCoinCount })
          : t('exportFiles.shareAgainHint')}
      </AppText>
    </>
  );
}
