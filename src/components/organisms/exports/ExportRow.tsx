import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Card } from '@components/atomic/Card';
import { IconAction } from '@components/atomic/IconAction';
import { Tag } from '@components/atomic/Tag';
import { Touchable } from '@components/atomic/Touchable';
import { toCalendarDate } from '@domain/calendarDates';
import type { ExportRecord } from '@domain/exports';
import { getPaneSize } from '@domain/geometry';
import { useExportThumbnailUri } from '@hooks/useExports';
import { useToday } from '@hooks/useToday';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';
import { formatDate } from '@translations/dateLabels';

interface ExportRowProps {
  record: ExportRecord;
  isBusy: boolean;
  /** Shares a completed export, and continues any other. */
  onPress(): void;
  onShowActions(): void;
}

export function ExportRow({
  record,
  isBusy,
  onPress,
  onShowActions,
}: ExportRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const today = useToday();
  const thumbnailUri = useExportThumbnailUri(record);
  const { fileName, request, status } = record;
  const isCompleted = status === 'completed';
  const typeName = t(`exportFiles.types.${request.type}`);
  const date = formatDate(toCalendarDate(new Date(record.createdAt)), 'short', today);
  const details = isCompleted
    ? [record.attemptLabel, date].filter(Boolean).join(' · ')
    : t(`exportFiles.list.${status === 'refunding' ? 'refunding' : 'unfinished'}`);
  const summary = [record.title, typeName, details].join(', ');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t(`exportFiles.list.${isCompleted ? 'shareLabel' : 'finishLabel'}`, {
          summary,
        })}
        aria-busy={isBusy}
        onPress={isBusy ? undefined : onPress}
        style={styles.body}
      >
        <View style={[styles.thumbnail, { backgroundColor: colors.surfaceVariant }]}>
          {thumbnailUri ? (
            <Image
              source={thumbnailUri}
              recyclingKey={record.id}
              alt=''
              aria-hidden
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <AppIcon name='file-clock-outline' color='onSurfaceVariant' />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant='titleMedium' numberOfLines={2}>
            {record.title}
          </AppText>
          <AppText variant='bodySmall'>{typeName}</AppText>
          {isCompleted ? (
            <AppText variant='bodySmall' color='onSurfaceVariant'>
              {details}
            </AppText>
          ) : (
            <View style={layout.row}>
              <Tag tone='secondary' label={details} />
            </View>
          )}
        </View>
        {isBusy ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <AppIcon name={isCompleted ? 'export-variant' : 'refresh'} color='primary' />
        )}
      </Touchable>
      <IconAction
        icon='dots-vertical'
        color='onSurfaceVariant'
        label={t('exportFiles.list.actionsLabel', { fileName })}
        onPress={onShowActions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.md },
  body: { ...layout.row, flex: 1, gap: SPACING.md, padding: SPACING.md, paddingRight: SPACING.xs },
  thumbnail: {
    ...layout.center,
    ...getPaneSize(60),
    borderRadius: RADII.small,
    overflow: 'hidden',
  },
  text: { flex: 1, gap: 2 },
});
