import type { Unsubscribe } from '@adapters/network';

/** A topic is also the first element of the query keys that its changes invalidate. */
export type ChangeTopic = 'log' | 'account' | 'coins' | 'exports' | 'plaza';

export interface Change {
  topic: ChangeTopic;
  /** `local` changes were made on this phone; sync uploads those of the log. */
  origin: 'local' | 'remote';
}

export interface ChangeEmitter {
  emit(change: Change): void;
  subscribe(listener: (change: Change) => void): Unsubscribe;
}

export function createChangeEmitter(): ChangeEmitter {
  const listeners = new Set<(change: Change) => void>();
  return {
    emit: change => listeners.forEach(listener => listener(change)),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
