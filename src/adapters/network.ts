export type Unsubscribe = () => void;

export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` when the result of `isOnline` changes. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also when the connection never opened. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  fetch: typeof fetch;
  openSocket(url: string, listeners: SocketListeners): Socket;
  connectivity: Connectivity;
}
