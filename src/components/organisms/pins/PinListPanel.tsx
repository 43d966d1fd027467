import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { PillButton } from '@components/atomic/PillButton';
import type { Attempt } from '@domain/entities';
import { isGhostAdopted, type GhostPin } from '@domain/pins';
import type { PinEditor } from '@hooks/usePinEditor';
import { layout } from '@styles/layout';
import { GUTTER, SPACING } from '@styles/metrics';

import { GhostRow } from './GhostRow';
import { PinRow } from './PinRow';

interface PinListPanelProps {
  editor: PinEditor;
  ghosts: GhostPin[];
  reference: Attempt | null;
  onAddPin(): void;
}

/** Lists ghosts at full contrast, and makes every edit possible without a gesture. */
export function PinListPanel({
  editor,
  ghosts,
  reference,
  onAddPin,
}: PinListPanelProps): ReactElement {
  const { t } = useTranslation();
  const renderHeading = (text: string) => (
    <AppText role='heading' variant='labelSmall' color='onSurfaceVariant' style={styles.heading}>
      {text}
    </AppText>
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant='labelLarge'>{t('pins.dropHint')}</AppText>
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {t('pins.editHint')}
          </AppText>
        </View>
        <PillButton variant='tonal' isCompact label={t('pins.add')} onPress={onAddPin} />
      </View>
      {reference &&
        ghosts.length > 0 &&
        renderHeading(t('pins.ghostsTitle', { attemptNumber: reference.attemptNumber }))}
      {ghosts.map(ghost => (
        <GhostRow
          key={ghost.id}
          ghost={ghost}
          isAdopted={isGhostAdopted(ghost, editor.pins)}
          onAdopt={() => void editor.adoptGhost(ghost)}
        />
      ))}
      {renderHeading(t('pins.ownTitle'))}
      {editor.pins.map(pin => (
        <PinRow key={pin.id} pin={pin} onPress={() => void editor.openPin(pin)} />
      ))}
      {editor.pins.length === 0 && (
        <AppText variant='bodySmall' color='onSurfaceVariant'>
          {t('pins.empty')}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER },
  heading: { marginTop: SPACING.md, marginBottom: 2 },
});
