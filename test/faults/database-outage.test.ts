import { setTimeout as sleep } from "node:timers/promises";
import { startJobRunner } from "@kithline/server/jobs/job-runner";
import { enqueueJobs } from "@kithline/server/jobs/jobs";
import { expect, onTestFinished, test, vi } from "vitest";
import { waitForJobs } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";

const server = await startSharedServer({ environment: { LOG_LEVEL: "silent" } });
const { pool } = server.context;

async function listListenerPids() {
  const { rows } = await pool.query(`SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%'`);
  return rows.map((row) => row.pid);
}

test("losing the socket adapter's connection does not shrink the pool", async () => {
  const pid = await vi.waitUntil(async () => (await listListenerPids())[0], 10_000);

  await pool.query("SELECT pg_terminate_backend($1)", [pid]);
  await vi.waitUntil(
    async () => (await listListenerPids()).some((newPid) => newPid !== pid),
    10_000,
  );

  // The adapter and the job runner hold one connection each.
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(2);
});

test("jobs keep running after one job's result is lost while another's is saved", async () => {
  await pool.query(`
    CREATE SEQUENCE completions;
    CREATE FUNCTION cut_first_completion() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE completion_number int := nextval('completions');
    BEGIN
      PERFORM pg_sleep(0.3);
      IF completion_number = 1 THEN PERFORM pg_terminate_backend(pg_backend_pid()); END IF;
      RETURN OLD;
    END $$;
    CREATE TRIGGER cut BEFORE DELETE ON graphile_worker._private_jobs
      FOR EACH ROW EXECUTE FUNCTION cut_first_completion()`);
  const job = { name: "sleep", run: vi.fn((_context, { durationMs }) => sleep(durationMs)) };
  const runner = await startJobRunner({ ...server.context, features: [{ jobs: [job] }] });
  onTestFinished(runner.stop);

  // The short jobs' completions overlap, and the long job delays the runner's shutdown past them.
  const payloads = [1_000, 0, 50, 50].map((durationMs) => ({ durationMs }));
  await enqueueJobs(server.context, job, payloads);
  // The pool can hand out the terminated connection once more.
  await vi.waitFor(() => waitForJobs(server), 30_000);

  expect(job.run.mock.calls.length).toBeGreaterThan(payloads.length);
});
