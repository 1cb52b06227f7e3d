const SYNC_MS = 1000;

/** A stand-in that follows the development server by asking it. */
export interface Synced {
  sync(): Promise<void>;
}

/** Resolves after the first round. A server that is away is asked again in the next. */
export async function keepInSync(...standIns: Synced[]): Promise<void> {
  await Promise.allSettled(standIns.map(standIn => standIn.sync()));
  setTimeout(() => keepInSync(...standIns), SYNC_MS);
}
