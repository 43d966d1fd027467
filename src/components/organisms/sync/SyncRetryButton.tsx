import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { useRunSync } from '@hooks/useSyncStatus';
import { layout } from '@styles/layout';
import { MIN_TOUCH_SIZE } from '@styles/metrics';

export function SyncRetryButton(): ReactElement {
  const { t } = useTranslation();
  const syncRun = useRunSync();
  return (
    <Touchable
      aria-label={t('sync.errorMarkLabel')}
      aria-busy={syncRun.isPending}
      onPress={() => syncRun.mutate()}
      style={styles.button}
    >
      <AppIcon name='cloud-alert-outline' size={18} color='secondary' />
      <AppText variant='bodySmall' color='secondary' style={layout.shrink}>
        {t('sync.errorMark')}
      </AppText>
      <AppText variant='labelMedium' color='secondary' style={styles.action}>
        {t(syncRun.isPending ? 'sync.retrying' : 'sync.retry')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...layout.row, minHeight: MIN_TOUCH_SIZE, alignSelf: 'flex-start', maxWidth: '100%' },
  action: { textDecorationLine: 'underline' },
});
