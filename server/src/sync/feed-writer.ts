import type { Collection } from "@kithline/domain/sync/collection";
import type { PoolClient } from "pg";

// Restoring a dump moves the table to a new file, and restoring files or promoting a standby means
// another start time. The hash is cut to 48 bits, so that JavaScript reads it exactly.
const CURRENT_EPOCH_SQL = `hashtextextended(
  pg_relation_filepath('feed_versions') || extract(epoch FROM pg_postmaster_start_time()), 0
) & ${2 ** 48 - 1}`;

// Each member's counter row stays locked until commit, so versions become visible in order and a
// reader never skips a transaction that commits late. Rows are locked in id order, as the last
// statement of the write, so counters cannot deadlock.
//
// The subqueries hide the arrays' lengths, or PostgreSQL would plan this again at every write.
const APPEND_CHANGES_SQL = `
  WITH changed AS (
    SELECT * FROM unnest((SELECT $1::uuid[]), (SELECT $2::text[]), (SELECT $3::uuid[]))
      AS c(user_id, collection, record_id)
  ), advanced AS (
    INSERT INTO feed_versions AS head (user_id, version, epoch)
    SELECT user_id, count(*), (SELECT ${CURRENT_EPOCH_SQL}) FROM changed
    WHERE (SELECT true FROM users WHERE users.id = changed.user_id)
    GROUP BY user_id ORDER BY user_id
    ON CONFLICT (user_id) DO UPDATE SET
      version = head.version + excluded.version,
      epoch = excluded.epoch,
      final_versions_by_epoch = CASE WHEN head.epoch = excluded.epoch
        THEN head.final_versions_by_epoch
        ELSE head.final_versions_by_epoch || jsonb_build_object(head.epoch, head.version) END
    RETURNING user_id, version
  )
  INSERT INTO feed_changes (user_id, collection, record_id, version)
  SELECT user_id, collection, record_id, version + 1 - row_number() OVER (PARTITION BY user_id)
  FROM changed JOIN advanced USING (user_id)
  ON CONFLICT (record_id, user_id, collection) DO UPDATE SET version = excluded.version`;

interface FeedChange {
  userId: string;
  collectionName: string;
  recordId: string;
}

/** Collects the change-feed entries of one write. */
export class PendingFeedChanges {
  private readonly changesByKey = new Map<string, FeedChange>();

  add(userIds: readonly string[], { name }: Collection, recordIds: readonly string[]): void {
    for (const userId of userIds) {
      for (const recordId of recordIds) {
        this.changesByKey.set(userId + recordId + name, { userId, collectionName: name, recordId });
      }
    }
  }

  listUserIds(): string[] {
    return [...new Set(Array.from(this.changesByKey.values(), (change) => change.userId))];
  }

  /** Sends its one query before it returns, so that the caller can pipeline a commit behind it. */
  save(client: PoolClient): Promise<unknown> {
    const changes = [...this.changesByKey.values()];
    if (changes.length === 0) return Promise.resolve();
    return client.query({
      name: "append_feed_changes",
      text: APPEND_CHANGES_SQL,
      values: [
        changes.map((change) => change.userId),
        changes.map((change) => change.collectionName),
        changes.map((change) => change.recordId),
      ],
    });
  }
}
