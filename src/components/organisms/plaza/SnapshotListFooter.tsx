import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import type { SnapshotListState } from '@hooks/useSnapshotList';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';

interface SnapshotListFooterProps {
  query: SnapshotListState['query'];
  endMessage?: string;
}

export function SnapshotListFooter({ query, endMessage }: SnapshotListFooterProps): ReactElement {
  const { t } = useTranslation();
  const loadNextPage = () => void query.fetchNextPage();
  const hasFailed = query.isFetchNextPageError && !query.isFetching;

  return (
    <View style={styles.footer}>
      {hasFailed && <ErrorNotice error={query.error} onRetry={loadNextPage} />}
      {!hasFailed && query.hasNextPage && (
        <PillButton
          variant='text'
          label={t('plaza.loadMore')}
          isLoading={query.isFetching}
          onPress={loadNextPage}
        />
      )}
      {!query.hasNextPage && endMessage && (
        <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.centerText}>
          {endMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...layout.gutter, paddingBottom: SPACING.xl },
});
