import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import licenseCatalog from '@assets/licenses.json';
import { AppText } from '@components/atomic/AppText';
import { LicenseSheet } from '@components/dialogs/LicenseSheet';
import { ListRow } from '@components/molecules/ListRow';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { Screen } from '@components/templates/Screen';
import type { LicensedWork } from '@domain/licenses';
import { layout } from '@styles/layout';
import { GUTTER, SPACING } from '@styles/metrics';

/** A string is a section heading's translation key. */
const ROWS = [
  'legal.fonts',
  ...licenseCatalog.fonts,
  'legal.packages',
  ...licenseCatalog.packages,
] as const;

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedWork, setSelectedWork] = useState<LicensedWork | null>(null);
  return (
    <Screen>
      <ScreenHeader title={t('legal.licenses')} />
      <FlashList
        data={ROWS}
        getItemType={row => typeof row}
        ListHeaderComponent={
          <AppText color='onSurfaceVariant' style={layout.gutter}>
            {t('legal.licensesIntroduction')}
          </AppText>
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <AppText role='heading' variant='titleLarge' style={styles.heading}>
              {t(item)}
            </AppText>
          ) : (
            <ListRow
              title={item.name}
              description={item.licenseId}
              isLink
              onPress={() => setSelectedWork(item)}
            />
          )
        }
      />
      {selectedWork && <LicenseSheet work={selectedWork} onClose={() => setSelectedWork(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
