import { createStore } from 'zustand/vanilla';

export const trackingPromptStore = createStore(() => ({ isRequested: false }));

/** Call after the form saves a remake. The prompt appears only if it has not been answered. */
export function requestTrackingPrompt(): void {
  trackingPromptStore.setState({ isRequested: true });
}

export function clearTrackingPromptRequest(): void {
  trackingPromptStore.setState({ isRequested: false });
}
