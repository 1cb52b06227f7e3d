import {attempt} from 'es-toolkit';
import pLimit from 'p-limit';
import {WebSocket, type RawData} from 'ws';
import {z} from 'zod';
import {authFrameSchema, SESSION_ENDED} from '../../contract/live';
import {beginWork, type Context} from '../context';
import {refreshViewers} from '../features/sessions/live';
import {authenticate} from '../features/sessions/service';
import {toProblem} from '../http/errors';
import {parse} from '../parse';
import {invalid} from '../problem';
import {Connection} from './connection';
import type {Connections} from './connections';

const AUTH_TIMEOUT_MS = 5000;
const TRY_AGAIN_LATER = 1013;
const MOST_WAITING_FRAMES = 100;

/** By frame type. A handler refuses by throwing a `Problem`. */
export type FrameHandlers = Record<
  string,
  (connection: Connection, frame: unknown) => void | Promise<void>
>;

const typedFrameSchema = z.object(
  {type: z.string('A frame needs a type.')},
  'A frame is a JSON object.',
);

/** Reads one socket's frames in order: `auth` first, then the features'. */
export function readFrames(
  socket: WebSocket,
  context: Context,
  connections: Connections,
  handlers: ReadonlyMap<string, FrameHandlers[string]>,
): void {
  let connection: Connection | undefined;
  const inTurn = pLimit(1);
  // A slow link says nothing of the session, and must not sign anyone out.
  const authTimer = setTimeout(
    () => socket.close(TRY_AGAIN_LATER),
    AUTH_TIMEOUT_MS,
  );
  const isOpen = () => socket.readyState === WebSocket.OPEN;

  async function admit(frame: unknown) {
    const {token} = parse(authFrameSchema, frame);
    clearTimeout(authTimer);
    const viewer = await authenticate(beginWork(context), token);
    if (isOpen()) {
      const admitted = new Connection(socket, viewer);
      connections.add(admitted);
      socket.once('close', () => connections.remove(admitted));
      // A sign-out announced during the look-up found no socket to close.
      await refreshViewers(context.db, [admitted]);
      connection = admitted;
      connection.send({type: 'ready'});
    }
  }

  function dispatch(from: Connection, frame: unknown) {
    const handle = handlers.get(parse(typedFrameSchema, frame).type);
    if (!handle) {
      throw invalid({type: 'This kind of frame is unknown.'});
    }
    return handle(from, frame);
  }

  async function receive(data: RawData) {
    const [, frame] = attempt((): unknown => JSON.parse(String(data)));
    try {
      if (isOpen()) {
        await (connection ? dispatch(connection, frame) : admit(frame));
      }
    } catch (error) {
      const {code, message, status} = toProblem(error, context.log);
      if (connection) {
        connection.send({type: 'error', code, message});
      } else {
        socket.close(status >= 500 ? TRY_AGAIN_LATER : SESSION_ENDED);
      }
    }
  }

  socket.on('message', data => {
    if (inTurn.pendingCount > MOST_WAITING_FRAMES) {
      socket.close(TRY_AGAIN_LATER);
    } else {
      void inTurn(receive, data);
    }
  });
  socket.on('error', err => context.log.debug({err}, 'A socket failed'));
  socket.once('close', () => clearTimeout(authTimer));
}
