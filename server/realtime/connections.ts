import type {Connection} from './connection';

/** This process's signed-in sockets. */
export class Connections {
  private readonly byUser = new Map<string, Set<Connection>>();
  private readonly registries: Map<Connection, unknown>[] = [];

  add(connection: Connection): void {
    const {id} = connection.viewer;
    this.byUser.set(id, (this.byUser.get(id) ?? new Set()).add(connection));
  }

  remove(connection: Connection): void {
    const {id} = connection.viewer;
    const others = this.byUser.get(id);
    others?.delete(connection);
    if (others?.size === 0) {
      this.byUser.delete(id);
    }
    this.registries.forEach(registry => registry.delete(connection));
  }

  ofUser(userId: string): Connection[] {
    return [...(this.byUser.get(userId) ?? [])];
  }

  /** A map for a feature's subscriptions, which forgets a socket when it closes. */
  createRegistry<Subscription>(): Map<Connection, Subscription> {
    const registry = new Map<Connection, Subscription>();
    this.registries.push(registry);
    return registry;
  }
}
