import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

interface ChoiceChipsProps<Value extends string> {
  labels: Record<Value, string>;
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
}

export function ChoiceChips<Value extends string>({
  labels,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View style={styles.chips}>
      {(Object.keys(labels) as Value[]).map(value => (
        <Chip
          key={value}
          compact
          mode={value === selectedValue ? 'flat' : 'outlined'}
          selected={value === selectedValue}
          onPress={() => onSelect(value)}
        >
          {labels[value]}
        </Chip>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
