import type { Socket, SocketListeners } from '../network';

export function openSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(String(event.data));
  // A `close` event follows every `error` event.
  socket.onerror = () => undefined;
  socket.onclose = () => listeners.onClose();
  return { send: text => socket.send(text), close: () => socket.close() };
}
