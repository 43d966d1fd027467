import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { IconAction } from '@components/atomic/IconAction';
import { MediaImage } from '@components/atomic/MediaImage';
import { Tag } from '@components/atomic/Tag';
import { Touchable } from '@components/atomic/Touchable';
import { PinTags } from '@components/molecules/PinTags';
import type { Attempt, Dish } from '@domain/entities';
import { getNotePreview } from '@domain/remakeList';
import { useToday } from '@hooks/useToday';
import { layout } from '@styles/layout';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@styles/metrics';
import { formatDate } from '@translations/dateLabels';

import { SyncErrorMark } from '../sync/SyncErrorMark';

interface TimelineRowProps {
  dish: Dish;
  attempt: Attempt;
  onPress(): void;
  onOpenMenu(): void;
}

export function TimelineRow({
  dish,
  attempt,
  onPress,
  onOpenMenu,
}: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { attemptNumber } = attempt;
  const notePreview = getNotePreview(attempt);
  return (
    <View style={styles.container}>
      <Touchable onPress={onPress} onLongPress={onOpenMenu} style={styles.row}>
        <MediaImage fileName={attempt.photo.thumbnailFileName} style={styles.thumbnail} />
        <View style={styles.details}>
          <View style={styles.title}>
            <AppText variant='titleMedium'>{t('common.attempt', { attemptNumber })}</AppText>
            <AppText variant='bodySmall' color='onSurfaceVariant'>
              {formatDate(attempt.cookedOn, 'medium', today)}
            </AppText>
          </View>
          {notePreview !== '' && (
            <AppText color='onSurfaceVariant' numberOfLines={2}>
              {notePreview}
            </AppText>
          )}
          <PinTags pins={attempt.pins}>
            {attempt.id === dish.bestRemakeId && (
              <Tag tone='secondary' icon='star' label={t('common.best')} />
            )}
            {attempt.id === dish.referenceRemakeId && (
              <Tag tone='primary' label={t('common.reference')} />
            )}
          </PinTags>
        </View>
      </Touchable>
      <SyncErrorMark syncState={attempt.syncState} />
      <IconAction
        icon='dots-horizontal'
        color='onSurfaceVariant'
        label={t('dishes.detail.attemptActions', { attemptNumber })}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm, gap: SPACING.xs },
  row: { flexDirection: 'row', gap: 14 },
  thumbnail: { width: 78, height: 104, borderRadius: RADII.field },
  details: { flex: 1, gap: SPACING.xs },
  title: { ...layout.wrapRow, alignItems: 'baseline', rowGap: 0, paddingRight: MIN_TOUCH_SIZE },
  menuButton: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end' },
});
