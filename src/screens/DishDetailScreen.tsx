import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconAction } from '@components/atomic/IconAction';
import { PillButton } from '@components/atomic/PillButton';
import { DishMenu } from '@components/dialogs/DishMenu';
import { ACTION_BAR_ITEM, ActionBar } from '@components/molecules/ActionBar';
import { EmptyState } from '@components/molecules/EmptyState';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { DishHeading } from '@components/organisms/dishes/DishHeading';
import { DishTimeline } from '@components/organisms/dishes/DishTimeline';
import { ExportButton } from '@components/organisms/exports/ExportButton';
import { RecordScreen } from '@components/templates/RecordScreen';
import { useDishOverview } from '@hooks/useDish';
import { useIsNarrowWindow } from '@hooks/useIsNarrowWindow';
import { useDishAttempts } from '@hooks/useRemake';
import { useDrafts } from '@hooks/useRemakeDraft';
import type { ScreenProps } from '@navigation/routes';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';

export function DishDetailScreen({ route, navigation }: ScreenProps<'DishDetail'>): ReactElement {
  const { t } = useTranslation();
  const { dishId } = route.params;
  const query = useDishOverview(dishId);
  const attempts = useDishAttempts(dishId);
  const hasDraft = useDrafts().some(({ target }) => target.dishId === dishId && !target.remakeId);
  const isNarrow = useIsNarrowWindow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const buttonStyle = [ACTION_BAR_ITEM, isNarrow && styles.narrowButton];

  return (
    <RecordScreen query={query}>
      {overview => (
        <>
          <ScreenHeader>
            <IconAction
              icon='pencil-outline'
              label={t('dishes.edit')}
              onPress={() => navigation.navigate('DishForm', { dishId })}
            />
            <IconAction
              icon='dots-vertical'
              label={t('common.moreActions')}
              onPress={() => setIsMenuOpen(true)}
            />
          </ScreenHeader>
          {overview.remakeCount > 0 ? (
            <DishTimeline overview={overview} attempts={attempts} />
          ) : (
            <>
              <View style={layout.gutter}>
                <DishHeading overview={overview} />
              </View>
              <EmptyState
                icons={['pot-steam-outline', 'camera-plus-outline']}
                title={t('dishes.detail.emptyTitle')}
                message={t('dishes.detail.emptyMessage')}
              />
            </>
          )}
          <ActionBar>
            {overview.remakeCount > 0 && (
              <ExportButton
                label={t('exportFiles.types.chapterStrip')}
                request={{ type: 'chapterStrip', dishId }}
                style={buttonStyle}
              />
            )}
            <PillButton
              icon={isNarrow || hasDraft ? undefined : 'camera-plus-outline'}
              label={t(hasDraft ? 'remakeForm.draft.resumeButton' : 'remakes.add')}
              onPress={() => navigation.navigate('RemakeForm', { dishId })}
              style={buttonStyle}
            />
          </ActionBar>
          {isMenuOpen && (
            <DishMenu
              dish={overview.dish}
              remakeCount={overview.remakeCount}
              onClose={() => setIsMenuOpen(false)}
              onDeleted={() => navigation.goBack()}
            />
          )}
        </>
      )}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  narrowButton: { paddingHorizontal: SPACING.sm },
});
