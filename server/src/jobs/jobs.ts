import { sql } from "drizzle-orm";
import { Logger, parseCronItems, run, type Runner, type Task } from "graphile-worker";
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

function createTask(context: ServerContext, job: Job<never>): Task {
  return async (payload) => {
    try {
      await job.run(context, payload as never);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, "job failed");
      // The runner stores the message, and the original can hold users' text.
      throw new Error(`Job ${job.name} failed`);
    }
  };
}

export function startJobRunner(context: ServerContext): Promise<Runner> {
  const jobs = context.features.flatMap((feature) => feature.jobs ?? []);
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? { task: name, match: schedule } : [],
  );
  return run({
    pgPool: context.pool,
    concurrency: 2,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(() => (level, message) => {
      if (String(level) === "error") context.logger.error(message);
    }),
  });
}
