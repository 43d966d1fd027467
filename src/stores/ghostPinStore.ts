import { createStore } from 'zustand/vanilla';

/** The ghost toggle, shared by Twin Frame and the pin editor. */
export const ghostPinStore = createStore(() => ({ isVisible: true }));

export function toggleGhostPins(): void {
  ghostPinStore.setState(state => ({ isVisible: !state.isVisible }));
}
