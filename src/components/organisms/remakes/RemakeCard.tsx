import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Card } from '@components/atomic/Card';
import { Touchable } from '@components/atomic/Touchable';
import { PinTags } from '@components/molecules/PinTags';
import { SearchExcerptText } from '@components/molecules/SearchExcerptText';
import type { Comparison } from '@domain/entities';
import { getNotePreview } from '@domain/remakeList';
import { findSearchExcerpt } from '@domain/search';
import { layout } from '@styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@styles/metrics';

import { SyncErrorMark } from '../sync/SyncErrorMark';
import { RemakeNotes } from './RemakeNotes';
import { ThumbnailPair } from './ThumbnailPair';

const PANE_WIDTH = { windowFraction: 0.17, max: 96 };

interface RemakeCardProps {
  comparison: Comparison;
  searchText: string;
}

export function RemakeCard({ comparison, searchText }: RemakeCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width: windowWidth } = useWindowDimensions();
  const { dish, remake } = comparison;
  const { attemptNumber } = remake;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [remake.id]);
  const paneWidth = Math.min(Math.round(windowWidth * PANE_WIDTH.windowFraction), PANE_WIDTH.max);
  const attemptLabel = t('common.attempt', { attemptNumber });
  const excerpt = findSearchExcerpt(remake, dish.name, searchText);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('TwinFrame', { remakeId: remake.id })}
        style={styles.summary}
      >
        <ThumbnailPair comparison={comparison} paneWidth={paneWidth} />
        <View style={styles.details}>
          <AppText variant='titleMedium' numberOfLines={2} style={styles.name}>
            {dish.name}
          </AppText>
          {excerpt ? (
            <SearchExcerptText label={attemptLabel} excerpt={excerpt} />
          ) : (
            <AppText variant='bodySmall' color='onSurfaceVariant' numberOfLines={2}>
              {[attemptLabel, getNotePreview(remake)].filter(Boolean).join(' · ')}
            </AppText>
          )}
          {remake.pins.length > 0 && <PinTags pins={remake.pins} />}
        </View>
      </Touchable>
      <Touchable
        aria-label={t('remakes.showNotes', { name: dish.name, attemptNumber })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.notesButton}
      >
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color='onSurfaceVariant' />
      </Touchable>
      {remake.syncState === 'error' && (
        <View style={styles.syncError}>
          <SyncErrorMark syncState={remake.syncState} />
        </View>
      )}
      {isExpanded && <RemakeNotes remake={remake} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  summary: { ...layout.row, gap: SPACING.md, padding: 10 },
  details: { flex: 1, gap: SPACING.xs },
  name: { paddingRight: SPACING.xl },
  notesButton: {
    ...layout.center,
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  syncError: { paddingHorizontal: 10 },
});
