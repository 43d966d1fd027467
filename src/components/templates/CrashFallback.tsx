import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@components/atomic/PillButton';
import { EmptyState } from '@components/molecules/EmptyState';
import { layout } from '@styles/layout';
import { useAppTheme } from '@styles/theme';

interface CrashFallbackProps {
  onRetry(): void;
  onGoBack?(): void;
}

export function CrashFallback({ onRetry, onGoBack }: CrashFallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <EmptyState
        icons={['pot-steam-outline', 'fire']}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <PillButton icon='refresh' label={t('common.retry')} onPress={onRetry} />
        {onGoBack && <PillButton variant='text' label={t('common.goBack')} onPress={onGoBack} />}
      </EmptyState>
    </View>
  );
}
