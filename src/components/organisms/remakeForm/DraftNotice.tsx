import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineNotice } from '@components/molecules/InlineNotice';
import { useDrafts } from '@hooks/useRemakeDraft';
import { GUTTER, SPACING } from '@styles/metrics';

/** Leads back to the most recently edited draft. */
export function DraftNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [draft] = useDrafts();
  if (!draft) {
    return null;
  }
  return (
    <View style={styles.container}>
      <InlineNotice
        tone='success'
        icon='pencil-outline'
        message={t('remakeForm.draft.notice', { name: draft.dishName })}
        action={{
          label: t('remakeForm.draft.resume'),
          onPress: () => navigation.navigate('RemakeForm', draft.target),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
