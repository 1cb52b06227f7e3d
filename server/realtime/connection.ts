import type {WebSocket} from 'ws';
import type {ServerFrame} from '../../contract/live';
import type {Viewer} from '../context';

/** A phone this far behind has stopped reading, and will refetch when it is back. */
const MOST_UNSENT_BYTES = 1024 * 1024;

/** Encodes a frame once, to send to many. */
export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** A signed-in socket. Its `viewer` follows changes to blocks and Pro. */
export class Connection {
  constructor(
    private readonly socket: WebSocket,
    public viewer: Viewer,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    this.sendEncoded(encodeFrame(frame));
  }

  sendEncoded(frame: Buffer): void {
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) {
      this.socket.terminate();
    } else {
      this.socket.send(frame, {binary: false});
    }
  }

  close(code: number): void {
    this.socket.close(code);
  }
}
