import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import type { Remake } from '@domain/entities';

import { SectionCard } from './SectionCard';

const NOTES = ['vsLastNote', 'pantryNote', 'methodNote'] as const;

interface NotesCardProps {
  remake: Remake;
}

export function NotesCard({ remake }: NotesCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writtenNotes = NOTES.filter(note => remake[note] !== '');
  const editNotes = () =>
    navigation.navigate('RemakeForm', { dishId: remake.dishId, remakeId: remake.id });
  return (
    <SectionCard
      title={t('twinFrame.notesTitle')}
      edit={{ label: t('twinFrame.editNotes'), onPress: editNotes }}
    >
      {writtenNotes.map(note => (
        <View key={note}>
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {t(`common.notes.${note}`)}
          </AppText>
          <AppText selectable>{remake[note]}</AppText>
        </View>
      ))}
      {writtenNotes.length === 0 && (
        <AppText color='onSurfaceVariant'>{t('twinFrame.notesEmpty')}</AppText>
      )}
    </SectionCard>
  );
}
