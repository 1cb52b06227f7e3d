import type {OpenSocket} from './ports/socket';

const CLOSED_ABNORMALLY = 1006;

export const openWebSocket: OpenSocket = (url, listeners) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = event => listeners.onMessage(String(event.data));
  socket.onclose = event => listeners.onClose(event.code ?? CLOSED_ABNORMALLY);
  return socket;
};
