import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloatingButton } from '@components/atomic/FloatingButton';
import { IconAction } from '@components/atomic/IconAction';
import { DishPickerSheet } from '@components/dialogs/DishPickerSheet';
import { ErrorState } from '@components/molecules/ErrorState';
import { NoMatchState } from '@components/molecules/NoMatchState';
import { SearchField } from '@components/molecules/SearchField';
import { TabHeader } from '@components/molecules/TabHeader';
import { DraftNotice } from '@components/organisms/remakeForm/DraftNotice';
import { RemakeListEmptyState } from '@components/organisms/remakes/RemakeListEmptyState';
import { RemakeListSkeleton } from '@components/organisms/remakes/RemakeListSkeleton';
import { RemakeRows } from '@components/organisms/remakes/RemakeRows';
import { Screen } from '@components/templates/Screen';
import { useRemakeList } from '@hooks/useRemakeList';
import { GUTTER, SPACING } from '@styles/metrics';

export function RemakeListScreen(): ReactElement {
  const { t } = useTranslation();
  // Null while the search field is closed.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const searchText = typedText?.trim() ?? '';
  const list = useRemakeList(searchText);
  const { query } = list;
  const hasRows = query.isSuccess && (query.data.rows.length > 0 || list.showNewer !== null);
  const isSearchOpen = typedText !== null;
  const openPicker = () => setIsPickerOpen(true);

  function renderContent(): ReactElement {
    if (query.isError) {
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    }
    if (hasRows) {
      return (
        <>
          <RemakeRows list={list} searchText={searchText} />
          <FloatingButton
            icon='camera-plus-outline'
            label={t('remakes.add')}
            onPress={openPicker}
          />
        </>
      );
    }
    if (searchText !== '') {
      return <NoMatchState searchText={searchText} />;
    }
    if (query.isPending || query.isPlaceholderData) {
      return <RemakeListSkeleton />;
    }
    return <RemakeListEmptyState onPickDish={openPicker} />;
  }

  return (
    <Screen extendsToBottom>
      <TabHeader title={t('common.tabs.Remakes')}>
        {(hasRows || isSearchOpen) && (
          <IconAction
            icon={isSearchOpen ? 'close' : 'magnify'}
            label={t(isSearchOpen ? 'remakes.closeSearch' : 'remakes.search')}
            onPress={() => setTypedText(isSearchOpen ? null : '')}
          />
        )}
      </TabHeader>
      <DraftNotice />
      {isSearchOpen && (
        <View style={styles.search}>
          <SearchField
            label={t('dishes.search')}
            value={typedText}
            onChangeText={setTypedText}
            autoFocus
          />
        </View>
      )}
      {renderContent()}
      {isPickerOpen && <DishPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
