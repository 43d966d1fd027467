import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import { Tag } from '@components/atomic/Tag';
import type { GhostPin } from '@domain/pins';
import { layout } from '@styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/metrics';

import { VoicePlayButton } from './VoicePlayButton';

interface GhostRowProps {
  ghost: GhostPin;
  isAdopted: boolean;
  onAdopt(): void;
}

export function GhostRow({ ghost, isAdopted, onAdopt }: GhostRowProps): ReactElement {
  const { t } = useTranslation();
  const details = [ghost.note, !ghost.isOnPhoto && t('pins.ghostOffPhoto')].filter(Boolean);
  return (
    <View style={styles.row}>
      <AppIcon name='ghost-outline' size={18} color='onSurfaceVariant' />
      <View style={styles.text}>
        <AppText variant='labelLarge'>{ghost.label}</AppText>
        {details.length > 0 && (
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {details.join(' · ')}
          </AppText>
        )}
      </View>
      {ghost.voiceFileName && <VoicePlayButton fileName={ghost.voiceFileName} />}
      {isAdopted ? (
        <Tag icon='check' label={t('pins.adopted')} />
      ) : (
        <PillButton
          variant='text'
          icon='plus'
          label={t('pins.adopt')}
          accessibilityLabel={t('pins.adoptLabel', { label: ghost.label })}
          onPress={onAdopt}
          style={styles.adopt}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: 10, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1, paddingVertical: SPACING.xs },
  adopt: { marginRight: -SPACING.md },
});
