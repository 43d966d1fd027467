import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import type { LegalDocumentId } from '@domain/legal';
import { layout } from '@styles/layout';

export function LegalAgreement(): ReactElement {
  const navigation = useNavigation();
  const renderLink = (documentId: LegalDocumentId) => (
    <Text
      role='link'
      onPress={() => navigation.navigate('LegalDocument', { documentId })}
      style={styles.link}
    />
  );
  return (
    <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.centerText}>
      <Trans
        i18nKey='signIn.agreement'
        components={{ terms: renderLink('terms'), privacy: renderLink('privacy') }}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
