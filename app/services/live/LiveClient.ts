import {
  HEARTBEAT_MS,
  SESSION_ENDED,
  type ClientFrame,
  type ServerFrame,
} from '../../../contract/live';
import type {OpenSocket, Socket} from '../ports/socket';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
const ANSWER_TIMEOUT_MS = 10_000;

interface Options {
  openSocket: OpenSocket;
  url: string;
  token: string;
  onSessionEnded(): void;
  /** Frames may have been missed since the last connection. */
  onReconnected(): void;
}

/** Keeps one signed-in socket open between `start` and `stop`. */
export class LiveClient {
  private readonly listeners = new Set<(frame: ServerFrame) => void>();
  private readonly standing = new Set<{frame: ClientFrame}>();
  private socket?: Socket;
  private timer?: ReturnType<typeof setTimeout>;
  private ready = false;
  private failures = 0;
  private attempts = 0;

  constructor(private readonly options: Options) {}

  onFrame(listener: (frame: ServerFrame) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Sends a subscription now and after every reconnect, until it is released. */
  keepSending(frame: ClientFrame): () => void {
    const entry = {frame};
    this.standing.add(entry);
    this.send(frame);
    return () => this.standing.delete(entry);
  }

  /** Drops the frame while there is no connection. */
  send(frame: ClientFrame): void {
    if (this.ready) {
      this.socket?.send(JSON.stringify(frame));
    }
  }

  start(): void {
    const {openSocket, url, token} = this.options;
    const auth: ClientFrame = {type: 'auth', token};
    // A socket that was given up on may still have something to say.
    const isCurrent = () => this.socket === socket;
    const socket: Socket = openSocket(url, {
      onOpen: () => isCurrent() && socket.send(JSON.stringify(auth)),
      onMessage: text => isCurrent() && this.receive(JSON.parse(text)),
      onClose: code => isCurrent() && this.handleClose(code),
    });
    this.socket = socket;
    this.attempts += 1;
    this.awaitAnswer();
  }

  stop(): void {
    const {socket} = this;
    clearTimeout(this.timer);
    this.socket = undefined;
    this.ready = false;
    socket?.close();
  }

  private schedule(delayMs: number, step: () => void) {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  private awaitAnswer() {
    this.schedule(ANSWER_TIMEOUT_MS, () => this.retry());
  }

  private receive(frame: ServerFrame) {
    // JavaScript sees no protocol pings, so only its own can reveal a dead link.
    this.schedule(HEARTBEAT_MS, () => {
      this.awaitAnswer();
      this.send({type: 'ping'});
    });
    if (frame.type === 'ready') {
      this.ready = true;
      this.failures = 0;
      this.standing.forEach(entry => this.send(entry.frame));
      if (this.attempts > 1) {
        this.options.onReconnected();
      }
    }
    this.listeners.forEach(listener => listener(frame));
  }

  private handleClose(code: number) {
    if (code === SESSION_ENDED) {
      this.stop();
      this.options.onSessionEnded();
    } else {
      this.retry();
    }
  }

  private retry() {
    this.stop();
    const ceiling = Math.min(
      LONGEST_RETRY_MS,
      FIRST_RETRY_MS * 2 ** this.failures,
    );
    this.failures += 1;
    // Spread out, or a restarted server would meet every phone at once.
    this.schedule((ceiling * (1 + Math.random())) / 2, () => this.start());
  }
}
