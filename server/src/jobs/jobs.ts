import { sql } from "drizzle-orm";
import type { ServerContext } from "../context";

/** Background work that one server process runs, and that is retried until it succeeds. */
export interface Job<Payload = void> {
  name: string;
  /** A crontab time, in UTC, for a recurring job. */
  schedule?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

/** Inside `runWrite`, the job is queued only if the write commits. */
export async function enqueueJob<Payload>(
  { db }: ServerContext,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await db.execute(sql`SELECT graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)})`);
}
