import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from "graphile-worker";
import type { ServerContext } from "../context";
import type { Job } from "./jobs";

const RESTART_DELAY_MS = 2_000;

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

function buildRunnerOptions(context: ServerContext): RunnerOptions {
  const jobs = context.features.flatMap((feature) => feature.jobs ?? []);
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? { task: name, match: schedule } : [],
  );
  return {
    pgPool: context.pool,
    concurrency: 2,
    noHandleSignals: true,
    // Without batching, a connection lost while a job's result is saved is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(cronItems),
    logger: new Logger(() => (level, message) => {
      if (String(level) === "error") context.logger.error(message);
    }),
  };
}

interface Runner {
  workerPoolId: string | undefined;
  /** Resolves once the runner takes no more jobs. */
  exit: Promise<unknown>;
  stop(): Promise<unknown>;
}

async function startRunner(context: ServerContext): Promise<Runner> {
  const events = new EventEmitter() as WorkerEvents;
  let workerPoolId: string | undefined;
  events.on("pool:create", ({ workerPool }) => (workerPoolId = workerPool.id));
  const shutdown = once(events, "pool:gracefulShutdown:complete");
  const runner = await run({ ...buildRunnerOptions(context), events });
  return {
    workerPoolId,
    // `runner.promise` never settles if one result fails to save while another succeeds.
    exit: Promise.race([Promise.allSettled([runner.promise]), shutdown]),
    // Stopping a runner that has already exited rejects.
    stop: () => Promise.allSettled([runner.stop()]),
  };
}

/** Runs jobs until `stop`. graphile-worker exits after some database errors, and is restarted. */
export async function startJobRunner(context: ServerContext): Promise<{ stop(): Promise<void> }> {
  const controller = new AbortController();
  const { signal } = controller;
  let runner = await startRunner(context);

  async function restartRunner(): Promise<void> {
    await runner.stop();
    await sleep(RESTART_DELAY_MS, undefined, { signal });
    // The jobs that the last runner held would otherwise stay locked for four hours.
    await context.pool.query("SELECT graphile_worker.force_unlock_workers($1)", [
      [runner.workerPoolId],
    ]);
    runner = await startRunner(context);
    if (signal.aborted) await runner.stop();
  }

  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      await runner.exit;
      await restartRunner().catch((error: unknown) => {
        if (!signal.aborted) context.logger.error({ err: error }, "job runner restart failed");
      });
    }
  }

  const supervision = superviseRunner();
  return {
    async stop() {
      controller.abort();
      await Promise.all([runner.stop(), supervision]);
    },
  };
}
