import { createStore } from 'zustand/vanilla';

/** How many sheets, dialogs and viewers cover the screens. */
export const overlayStore = createStore(() => ({ openCount: 0 }));
