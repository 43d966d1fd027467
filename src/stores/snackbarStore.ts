import { createStore } from 'zustand/vanilla';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
  /** Called when the message leaves without its action having been pressed. */
  onExpire?(): void;
}

export const snackbarStore = createStore<{ message: SnackbarMessage | null }>(() => ({
  message: null,
}));

export function expireSnackbar(): void {
  const { message } = snackbarStore.getState();
  snackbarStore.setState({ message: null });
  message?.onExpire?.();
}

export function showSnackbar(message: SnackbarMessage): void {
  expireSnackbar();
  snackbarStore.setState({ message });
}

export function runSnackbarAction(): void {
  const { message } = snackbarStore.getState();
  snackbarStore.setState({ message: null });
  message?.action?.onPress();
}
