import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from '@components/molecules/ListRow';
import { GUTTER } from '@styles/metrics';

import { Sheet } from './Sheet';

export type SheetAction = ListRowProps & { onPress(): void };

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  /** Also called before the chosen action runs. */
  onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -GUTTER },
});
