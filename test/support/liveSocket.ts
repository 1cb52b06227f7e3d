import {once} from 'node:events';
import {WebSocket} from 'ws';

const WAIT_MS = 10_000;

/** A real socket on `/live` that keeps every frame it receives. */
export async function openLiveSocket(url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const frames = [];
  const taken = new Set();
  socket.on('message', data => frames.push(JSON.parse(String(data))));
  const closed = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');

  return {
    socket,
    frames,
    /** Resolves the close code. */
    closed,
    send: frame => socket.send(JSON.stringify(frame)),

    /** Resolves the first matching frame that no earlier call has resolved. */
    async next(type, matches = _frame => true) {
      const signal = AbortSignal.timeout(WAIT_MS);
      for (;;) {
        const frame = frames.find(
          one => one.type === type && !taken.has(one) && matches(one),
        );
        if (frame) {
          taken.add(frame);
          return frame;
        }
        await once(socket, 'message', {signal}).catch(() => {
          throw new Error(`No ${type} came. Frames: ${JSON.stringify(frames)}`);
        });
      }
    },
  };
}
