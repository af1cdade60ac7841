import type { Collection } from "@kithline/domain/sync/collection";
import type { RecordTransaction } from "@kithline/domain/sync/record-transaction";
import type { PoolClient } from "pg";
import type { ServerContext } from "../context";
import { getDatabase } from "../db/database";
import { getSqlState, SQL_STATES } from "../db/errors";
import { StatementBatch } from "../db/statement-batch";
import { PendingFeedChanges } from "./feed-writer";
import { openRecords, saveRecords } from "./member-records";
import { nudgeDevices } from "./nudges";

const MAX_RETRY_COUNT = 3;
// A foreign key fails when a row that `work` read was deleted meanwhile. A retry reads it afresh.
const RETRIED_SQL_STATES: readonly unknown[] = [
  SQL_STATES.deadlockDetected,
  SQL_STATES.foreignKeyViolation,
];

type AfterCommitCallback = (context: ServerContext) => unknown;

/** One database transaction. Its `db` is that transaction. */
export interface Write extends ServerContext {
  now: string;
  /** Writes that nothing reads back. They are sent at the next `flushRecords`, or before commit. */
  batch: StatementBatch;
  /** Locks a member's records and opens them. Their changes are saved at commit. */
  lockRecords(userId: string): Promise<RecordTransaction>;
  /** Saves a member's changes before commit. That `RecordTransaction` is then for reading only. */
  flushRecords(userId: string): Promise<void>;
  /** Puts records that were changed with plain SQL into these members' change feeds. */
  markChanged(userIds: readonly string[], collection: Collection, ids: readonly string[]): void;
  afterCommit(callback: AfterCommitCallback): void;
}

/** The lock key is the low 48 bits of the user id. A number is safe to inline in SQL. */
function buildLockSql(userId: string): string {
  return `SELECT pg_advisory_xact_lock(${Number.parseInt(userId.slice(-12), 16)})`;
}

/**
 * Runs `work` in a transaction, appends its changes to the change feeds and nudges their devices.
 *
 * `lockedUserIds` are locked up front in a fixed order. Locking another member later is allowed
 * but can deadlock. After a deadlock or a foreign key violation, `work` runs again.
 */
export async function runWrite<Result>(
  context: ServerContext,
  lockedUserIds: readonly string[],
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount += 1) {
    const callbacks: AfterCommitCallback[] = [];
    const client = await context.pool.connect();
    let result: Result;
    try {
      result = await runTransaction(context, client, lockedUserIds, callbacks, work);
    } catch (error) {
      await client.query("ROLLBACK");
      if (RETRIED_SQL_STATES.includes(getSqlState(error)) && retryCount < MAX_RETRY_COUNT) continue;
      throw error;
    } finally {
      client.release();
    }
    for (const callback of callbacks) await callback(context);
    return result;
  }
}

async function runTransaction<Result>(
  context: ServerContext,
  client: PoolClient,
  lockedUserIds: readonly string[],
  callbacks: AfterCommitCallback[],
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  await client.query(["BEGIN", ...lockedUserIds.toSorted().map(buildLockSql)].join(";"));

  const recordsByUserId = new Map<string, RecordTransaction>();
  const feedChanges = new PendingFeedChanges();
  const write: Write = {
    ...context,
    db: getDatabase(client),
    now: new Date().toISOString(),
    batch: new StatementBatch(),
    markChanged: (userIds, collection, ids) => feedChanges.add(userIds, collection, ids),
    afterCommit: (callback) => callbacks.push(callback),
    async lockRecords(userId) {
      let records = recordsByUserId.get(userId);
      if (records) return records;
      if (!lockedUserIds.includes(userId)) await client.query(buildLockSql(userId));
      records = openRecords({ ...write, userId }, write.now);
      recordsByUserId.set(userId, records);
      return records;
    },
    async flushRecords(userId) {
      const records = recordsByUserId.get(userId);
      recordsByUserId.delete(userId);
      if (records) await saveRecords({ ...write, userId }, records, feedChanges);
      await write.batch.execute(client);
    },
  };

  const result = await work(write);
  for (const userId of recordsByUserId.keys()) await write.flushRecords(userId);
  await write.batch.execute(client);
  // Both are sent at once. If the first fails, PostgreSQL turns the commit into a rollback.
  await Promise.all([feedChanges.save(client), client.query("COMMIT")]);

  nudgeDevices(context.sockets, feedChanges.listUserIds());
  return result;
}
