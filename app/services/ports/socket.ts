interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the socket never opened. */
  onClose(code: number): void;
}

export interface Socket {
  /** Only between `onOpen` and `onClose`. */
  send(text: string): void;
  close(): void;
}

/** Makes one connection. Reconnecting is the app's job. */
export type OpenSocket = (url: string, listeners: SocketListeners) => Socket;
