import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Card } from '@components/atomic/Card';
import { ListRow } from '@components/molecules/ListRow';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { Screen } from '@components/templates/Screen';
import { LEGAL_DOCUMENT_IDS } from '@domain/legal';
import { useLegalDocuments } from '@hooks/useLegalDocuments';
import { useAdapters } from '@hooks/useServices';
import type { ScreenProps } from '@navigation/routes';
import { showSnackbar } from '@stores/snackbarStore';
import { layout } from '@styles/layout';

const DOCUMENT_ICONS = {
  privacy: 'shield-lock-outline',
  terms: 'file-document-outline',
  plazaRules: 'storefront-outline',
} as const;

export function LegalIndexScreen({ navigation }: ScreenProps<'LegalIndex'>): ReactElement {
  const { t } = useTranslation();
  const documents = useLegalDocuments();
  const { configuration, links } = useAdapters();
  const { contactEmail, operatorName } = configuration;

  function composeMail(): void {
    links
      .openUrl(`mailto:${contactEmail}`)
      .catch(() => showSnackbar({ text: t('legal.noMailApp', { contactEmail }) }));
  }

  return (
    <Screen>
      <ScreenHeader title={t('legal.title')} />
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <Card>
          {LEGAL_DOCUMENT_IDS.map(documentId => (
            <ListRow
              key={documentId}
              icon={DOCUMENT_ICONS[documentId]}
              title={documents[documentId].title}
              description={t(`legal.summaries.${documentId}`)}
              isLink
              onPress={() => navigation.navigate('LegalDocument', { documentId })}
            />
          ))}
          <ListRow
            icon='code-tags'
            title={t('legal.licenses')}
            description={t('legal.licensesSummary')}
            isLink
            onPress={() => navigation.navigate('Licenses')}
          />
        </Card>
        <Card>
          <ListRow
            icon='email-outline'
            title={t('legal.contact')}
            description={contactEmail}
            isLink
            onPress={composeMail}
          />
        </Card>
        <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.centerText}>
          {t('legal.operator', { operatorName })}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
