import { sql } from "drizzle-orm";
import type { ServerContext } from "../context";

/** Background work that one server process runs, and that is retried until it succeeds. */
export interface Job<Payload = void> {
  name: string;
  /** A crontab time, in UTC, for a recurring job. */
  schedule?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

interface EnqueueOptions<Payload> {
  /** A new job takes the place of a waiting one with the same name and key. */
  getKey?: (payload: Payload) => string;
  /** With `preserve_run_at`, it also keeps the waiting job's start time. */
  keyMode?: "replace" | "preserve_run_at";
  delaySeconds?: number;
  /** Jobs with a lower number run first. */
  priority?: number;
}

/** Queues one job per payload in one statement. Inside `runWrite`, that needs the write to commit. */
export async function enqueueJobs<Payload>(
  { db }: ServerContext,
  { name }: Job<Payload>,
  payloads: readonly Payload[],
  { getKey, keyMode = "replace", delaySeconds = 0, priority = 0 }: EnqueueOptions<Payload> = {},
): Promise<void> {
  if (payloads.length === 0) return;
  const rows = payloads.map((payload) => ({
    payload,
    key: getKey && `${name}:${getKey(payload)}`,
  }));
  await db.execute(sql`
    SELECT count(graphile_worker.add_job(
      ${name}, payload, job_key := key, job_key_mode := ${keyMode}, priority := ${priority},
      run_at := now() + make_interval(secs => ${delaySeconds})))
    FROM json_to_recordset(${JSON.stringify(rows)}) AS job(payload json, key text)`);
}

export function enqueueJob<Payload>(
  context: ServerContext,
  job: Job<Payload>,
  payload: Payload,
  options?: EnqueueOptions<Payload>,
): Promise<void> {
  return enqueueJobs(context, job, [payload], options);
}
