import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import type { Remake } from '@domain/entities';
import { NOTE_FIELDS } from '@domain/remakeForm';
import { SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

interface RemakeNotesProps {
  remake: Remake;
}

export function RemakeNotes({ remake }: RemakeNotesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.notes, { borderColor: colors.outlineVariant }]}>
      {NOTE_FIELDS.map(field => (
        <View key={field}>
          <AppText variant='labelMedium' color='onSurfaceVariant'>
            {t(`common.notes.${field}`)}
          </AppText>
          <AppText selectable color={remake[field] ? 'onSurface' : 'onSurfaceVariant'}>
            {remake[field] || t('remakes.noNote')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { borderTopWidth: 1, padding: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.md },
});
