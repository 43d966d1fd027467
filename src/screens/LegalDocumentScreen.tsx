import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { Screen } from '@components/templates/Screen';
import { useLegalDocuments } from '@hooks/useLegalDocuments';
import type { ScreenProps } from '@navigation/routes';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';
import { formatDate } from '@translations/dateLabels';

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>): ReactElement {
  const { t } = useTranslation();
  const document = useLegalDocuments()[route.params.documentId];
  return (
    <Screen>
      <ScreenHeader />
      <ScrollView tabIndex={0} contentContainerStyle={layout.scrollContent}>
        <View>
          <AppText role='heading' variant='headlineLarge'>
            {document.title}
          </AppText>
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {t('legal.effectiveDate', { date: formatDate(document.effectiveDate, 'long', null) })}
          </AppText>
        </View>
        <AppText variant='bodyLarge'>{document.introduction}</AppText>
        {document.sections.map(section => (
          <View key={section.heading} style={styles.section}>
            <AppText role='heading' variant='titleLarge'>
              {section.heading}
            </AppText>
            {section.paragraphs.map(paragraph => (
              <AppText key={paragraph} color='onSurfaceVariant' selectable>
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.md },
});
