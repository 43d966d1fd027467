import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, Text } from 'react-native-paper';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant='bodyMedium'>{label}</Text>
      <Switch aria-label={label} value={isOn} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 32,
  },
});
