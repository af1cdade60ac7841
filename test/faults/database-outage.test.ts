import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { expect, test, vi } from "vitest";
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

test("jobs keep running after a connection is lost while a job's result is saved", async () => {
  const [owner, member] = [await server.createMember(), await server.createMember()];
  const contact = { id: createId(), name: "Ivy Chen", linkedUserId: member.id };
  await owner.api.call(contactRoutes.createContact, contact);
  await waitForJobs(server);
  await pool.query(`
    CREATE SEQUENCE completions;
    CREATE FUNCTION cut_first_completion() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      IF nextval('completions') = 1 THEN PERFORM pg_terminate_backend(pg_backend_pid()); END IF;
      RETURN OLD;
    END $$;
    CREATE TRIGGER cut BEFORE DELETE ON graphile_worker._private_jobs
      FOR EACH ROW EXECUTE FUNCTION cut_first_completion()`);

  for (const title of ["Founder", "Chair"]) {
    await member.api.call(profileRoutes.updateProfile, { title });
    // The pool can hand out the terminated connection once more.
    await vi.waitFor(() => waitForJobs(server), 30_000);
  }

  expect(await owner.api.call(contactRoutes.getContact, contact)).toMatchObject({ title: "Chair" });
});
