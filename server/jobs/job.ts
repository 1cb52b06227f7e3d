import sql from 'sql-template-tag';
import type {z} from 'zod';
import type {Work} from '../context';
import type {Database} from '../db/database';

export interface Job {
  name: string;
  run(work: Work, payload: unknown): Promise<void>;
}

/** Work that falls due with time. Every process runs it, so it must claim its rows. */
export type Sweep = (work: Work) => Promise<void>;

interface JobDefinition<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** The pause after try n is eⁿ seconds, up to six hours. */
  maxAttempts?: number;
  run(work: Work, payload: Payload): Promise<void>;
}

export function defineJob<Payload>(definition: JobDefinition<Payload>) {
  const {name, maxAttempts = 25} = definition;
  return {
    name,
    run: (work: Work, payload: unknown) =>
      definition.run(work, definition.payload.parse(payload)),

    /** Queues one job per payload. In a transaction, they run only if it commits. */
    async enqueue(db: Database, payloads: Payload[]) {
      if (payloads.length > 0) {
        await db.run(sql`
          select from graphile_worker.add_jobs(array(
            select json_populate_record(null::graphile_worker.job_spec, json_build_object(
              'identifier', ${name}::text, 'payload', payload, 'max_attempts', ${maxAttempts}::int))
            from json_array_elements(${JSON.stringify(payloads)}) payload))`);
      }
    },
  };
}
