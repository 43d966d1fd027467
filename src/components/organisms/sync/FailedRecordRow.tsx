import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { MediaImage } from '@components/atomic/MediaImage';
import { Touchable } from '@components/atomic/Touchable';
import { useToday } from '@hooks/useToday';
import type { FailedRecord } from '@services/sync/backupSummary';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';
import { formatAttemptLabel } from '@translations/dateLabels';
import { formatFailureReason } from '@translations/syncLabels';

interface FailedRecordRowProps {
  record: FailedRecord;
}

export function FailedRecordRow({ record }: FailedRecordRowProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const today = useToday();
  const { dish, remake, errorCode } = record;
  const photo = remake?.photo ?? dish.coverPhoto;

  function openRecord(): void {
    if (remake) {
      navigation.navigate('TwinFrame', { remakeId: remake.id });
    } else {
      navigation.navigate('DishDetail', { dishId: dish.id });
    }
  }

  return (
    <Touchable onPress={openRecord} style={styles.row}>
      {photo ? (
        <MediaImage fileName={photo.thumbnailFileName} style={styles.picture} />
      ) : (
        <View style={[styles.picture, layout.center, { backgroundColor: colors.surfaceVariant }]}>
          <AppIcon name='silverware-variant' color='onSurfaceVariant' />
        </View>
      )}
      <View style={layout.fill}>
        <AppText variant='labelLarge' numberOfLines={1}>
          {dish.name}
        </AppText>
        {remake && (
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {formatAttemptLabel(remake, today)}
          </AppText>
        )}
        <AppText variant='bodySmall' color='secondary'>
          {formatFailureReason(errorCode)}
        </AppText>
      </View>
      <AppIcon name='chevron-right' color='onSurfaceVariant' />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  picture: { width: 56, height: 56, borderRadius: RADII.small },
});
