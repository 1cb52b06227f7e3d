import {SESSION_ENDED} from '../../../contract/live';
import type {Database} from '../../db/database';
import type {Connection} from '../../realtime/connection';
import type {LiveContext} from '../../realtime/liveServer';
import {findSessionsById, toViewer} from './queries';

/** Rereads who each socket belongs to, and closes those whose session has ended. */
export async function refreshViewers(
  db: Database,
  connections: Connection[],
): Promise<void> {
  if (connections.length === 0) {
    return;
  }
  const sessions = await findSessionsById(
    db,
    connections.map(({viewer}) => viewer.sessionId),
  );
  const viewers = new Map(sessions.map(row => [row.id, toViewer(row)]));
  for (const connection of connections) {
    const viewer = viewers.get(connection.viewer.sessionId);
    if (viewer) {
      connection.viewer = viewer;
    } else {
      connection.close(SESSION_ENDED);
    }
  }
}

export function followViewers({changes, connections, db}: LiveContext): void {
  async function refresh(userIds: string[]) {
    const affected = userIds.flatMap(id => connections.ofUser(id));
    await refreshViewers(db, affected);
    return affected;
  }

  changes.on<{user_id: string}>('sessions', async ended => {
    await refresh(ended.map(({row}) => row.user_id));
  });
  changes.on<{blocker_id: string}>('blocks', async blocks => {
    await refresh(blocks.map(({row}) => row.blocker_id));
  });
  changes.on<{id: string}>('users', async users => {
    for (const connection of await refresh(users.map(({row}) => row.id))) {
      connection.send({type: 'me.updated'});
    }
  });
}
