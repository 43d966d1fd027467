import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';

import type { DatePickerProps } from '@adapters/system';

import { MonthCalendar } from './MonthCalendar';

export function FakeDatePicker(props: DatePickerProps): ReactElement | null {
  if (!props.isVisible) return null;
  return (
    <Portal>
      <Dialog visible onDismiss={props.onCancel} style={styles.dialog}>
        <MonthCalendar
          selectedDate={props.date}
          maximumDate={props.maximumDate}
          onSelect={props.onConfirm}
        />
        <Dialog.Actions style={styles.actions}>
          <Button onPress={props.onCancel}>Cancel</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '94%', maxWidth: 340, marginHorizontal: 0 },
  actions: { paddingBottom: 12 },
});
