import type {Server} from 'node:http';
import {WebSocketServer, type WebSocket} from 'ws';
import {LIMITS} from '../../contract/limits';
import {HEARTBEAT_MS, LIVE_PATH} from '../../contract/live';
import type {Context} from '../context';
import {Connections} from './connections';
import {converse, type FrameHandlers} from './conversation';

const SERVICE_RESTART = 1012;

export interface LiveContext extends Context {
  connections: Connections;
}

/** Starts a feature's listening for changes, and gives the frames that it takes. */
export type LiveFeature = (live: LiveContext) => FrameHandlers | void;

function dropSilentSockets(sockets: WebSocketServer) {
  const unanswered = new WeakSet<WebSocket>();
  sockets.on('connection', socket =>
    socket.on('pong', () => unanswered.delete(socket)),
  );
  return setInterval(() => {
    for (const socket of sockets.clients) {
      if (unanswered.has(socket)) {
        socket.terminate();
      } else {
        unanswered.add(socket);
        socket.ping();
      }
    }
  }, HEARTBEAT_MS);
}

export async function startLiveServer(
  http: Server,
  context: Context,
  features: LiveFeature[],
) {
  const sockets = new WebSocketServer({
    noServer: true,
    path: LIVE_PATH,
    maxPayload: LIMITS.socketFrameBytes,
  });
  // An app refetches whenever it reconnects, which mends any gap.
  const closeAll = () =>
    sockets.clients.forEach(socket => socket.close(SERVICE_RESTART));
  const {changes} = context;
  changes.onGap(closeAll);
  const connections = new Connections();

  const handlers = new Map(
    features.flatMap(start =>
      Object.entries(start({...context, connections}) ?? {}),
    ),
  ).set('ping', connection => connection.send({type: 'pong'}));

  await changes.start();
  const heartbeat = dropSilentSockets(sockets);
  sockets.on('connection', socket =>
    converse(socket, context, connections, handlers),
  );
  http.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, socket =>
      sockets.emit('connection', socket),
    ),
  );

  return {
    closeSockets() {
      clearInterval(heartbeat);
      sockets.close();
      closeAll();
    },
    stop: () => changes.stop(),
  };
}
