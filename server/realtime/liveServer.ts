import type {Server} from 'node:http';
import {WebSocketServer, type WebSocket} from 'ws';
import {LIMITS} from '../../contract/limits';
import {HEARTBEAT_MS, LIVE_PATH} from '../../contract/live';
import type {Context} from '../context';
import {Connections} from './connections';
import {readFrames, type FrameHandlers} from './frames';

const SERVICE_RESTART = 1012;

export interface LiveContext extends Context {
  connections: Connections;
}

/** Starts a feature's listening for changes, and gives the frames that it takes. */
export type LiveFeature = (live: LiveContext) => FrameHandlers | void;

/** Each socket has its own timer: pinging ten thousand at once would hold up everything else. */
function dropWhenSilent(socket: WebSocket) {
  let answered = true;
  const heartbeat = setInterval(() => {
    if (answered) {
      answered = false;
      socket.ping();
    } else {
      socket.terminate();
    }
  }, HEARTBEAT_MS);
  socket.on('pong', () => (answered = true));
  socket.once('close', () => clearInterval(heartbeat));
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
  sockets.on('connection', dropWhenSilent);
  sockets.on('connection', socket =>
    readFrames(socket, context, connections, handlers),
  );
  http.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, socket =>
      sockets.emit('connection', socket),
    ),
  );

  return {
    closeSockets() {
      sockets.close();
      closeAll();
    },
    stop: () => changes.stop(),
  };
}
