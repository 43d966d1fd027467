import { createStore } from 'zustand/vanilla';

/** The records whose conflict dialog stays closed until the next launch, or until asked for. */
export const postponedConflictStore = createStore<{ recordIds: string[] }>(() => ({
  recordIds: [],
}));

export function postponeConflicts(recordIds: string[]): void {
  postponedConflictStore.setState({ recordIds });
}

export function showPostponedConflicts(): void {
  postponedConflictStore.setState({ recordIds: [] });
}
