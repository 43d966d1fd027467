import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GhostPins } from '@hooks/useGhostPins';
import { toggleGhostPins } from '@stores/ghostPinStore';

import { ToolButton } from './ToolButton';

interface ToolRowProps {
  remakeId: string;
  ghosts: GhostPins;
  showsHeightGuide: boolean;
  onToggleHeightGuide(): void;
}

export function ToolRow({
  remakeId,
  ghosts,
  showsHeightGuide,
  onToggleHeightGuide,
}: ToolRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <ToolButton
        icon='map-marker-plus-outline'
        label={t('twinFrame.tools.pins')}
        isPrimary
        onPress={() => navigation.navigate('PinEditor', { remakeId })}
      />
      <ToolButton
        icon='ghost-outline'
        label={t('twinFrame.tools.ghosts')}
        isChecked={ghosts.isVisible}
        isDisabled={!ghosts.isAvailable}
        onPress={toggleGhostPins}
      />
      <ToolButton
        icon='crop'
        label={t('twinFrame.tools.crop')}
        onPress={() => navigation.navigate('CropEditor', { remakeId })}
      />
      <ToolButton
        icon='vector-combine'
        label={t('twinFrame.tools.alignment')}
        onPress={() => navigation.navigate('AlignmentEditor', { remakeId })}
      />
      <ToolButton
        icon='arrow-expand-vertical'
        label={t('twinFrame.tools.height')}
        isChecked={showsHeightGuide}
        onPress={onToggleHeightGuide}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
