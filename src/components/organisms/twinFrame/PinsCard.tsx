import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { PinRow } from '@components/organisms/pins/PinRow';
import type { Remake } from '@domain/entities';

import { SectionCard } from './SectionCard';

interface PinsCardProps {
  remake: Remake;
}

export function PinsCard({ remake }: PinsCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEditor = (pinId?: string) =>
    navigation.navigate('PinEditor', { remakeId: remake.id, pinId });
  return (
    <SectionCard
      title={t('pins.title')}
      edit={{ label: t('pins.editAll'), onPress: () => openEditor() }}
    >
      <View>
        {remake.pins.map(pin => (
          <PinRow key={pin.id} pin={pin} onPress={() => openEditor(pin.id)} />
        ))}
        {remake.pins.length === 0 && <AppText color='onSurfaceVariant'>{t('pins.empty')}</AppText>}
      </View>
    </SectionCard>
  );
}
