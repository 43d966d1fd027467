import type { Socket } from '@adapters/network';

import type { KitchenContext } from '../Kitchen';
import { createRetryTimer } from './retryTimer';

const RECONNECT_DELAYS_MS = [1000, 5000, 30_000, 120_000];

interface LiveUpdateListeners {
  /** The server is reachable, and hints may have been missed. */
  onConnect(): void;
  onLogHint(): void;
}

export interface LiveUpdates {
  /** Replaces the socket, which a suspension or a change of network may have broken silently. */
  reopenSocket(): void;
  closeSocket(): void;
}

/** Listens to the server's hints. They only make sync sooner; nothing depends on them. */
export function createLiveUpdates(
  { adapters, changes, sessionToken }: KitchenContext,
  listeners: LiveUpdateListeners
): LiveUpdates {
  const { network, configuration } = adapters;
  const reconnectTimer = createRetryTimer(RECONNECT_DELAYS_MS, openSocket);
  let currentSocket: Socket | null = null;

  function handleHint(text: string): void {
    reconnectTimer.reset();
    const { topic } = JSON.parse(text) as { topic: string };
    if (topic === 'sync') {
      listeners.onLogHint();
    } else if (topic === 'coins') {
      changes.emit({ topic: 'coins', origin: 'remote' });
      changes.emit({ topic: 'account', origin: 'remote' });
    }
  }

  function openSocket(): void {
    if (!network.connectivity.isOnline()) {
      return;
    }
    const socket = network.openSocket(`${configuration.apiUrl.replace(/^http/, 'ws')}/events`, {
      onOpen() {
        socket.send(sessionToken);
        listeners.onConnect();
      },
      onMessage: handleHint,
      onClose() {
        if (socket === currentSocket) {
          currentSocket = null;
          reconnectTimer.schedule();
        }
      },
    });
    currentSocket = socket;
  }

  function closeSocket(): void {
    const socket = currentSocket;
    currentSocket = null;
    socket?.close();
    reconnectTimer.reset();
  }

  return {
    closeSocket,
    reopenSocket() {
      closeSocket();
      openSocket();
    },
  };
}
