import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';

interface NoMatchStateProps {
  searchText: string;
}

/** Sits right under the search field, where the open keyboard does not cover it. */
export function NoMatchState({ searchText }: NoMatchStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live='polite' style={styles.container}>
      <AppIcon name='text-search' size={40} color='onSurfaceVariant' />
      <AppText role='heading' variant='titleLarge'>
        {t('dishes.noMatchTitle')}
      </AppText>
      <AppText color='onSurfaceVariant' numberOfLines={3} style={layout.centerText}>
        {t('dishes.noMatchMessage', { searchText: searchText.trim() })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: SPACING.xxl, gap: SPACING.sm },
});
