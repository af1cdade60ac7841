import { getOrInsert } from "@kithline/domain/objects";
import { fillPlaceholders } from "drizzle-orm";
import type { PoolClient } from "pg";
import type { NamedStatement, PlaceholderValues } from "./statements";

export interface BatchedWrite<Row = unknown> {
  statement: NamedStatement;
  values: PlaceholderValues;
  /** Receives the rows of the statement's RETURNING clause, and throws to refuse the write. */
  checkRows?(rows: Row[]): void;
}

// Bounded by the combinations of statements that the handlers make.
const combinedQueries = new Map<string, { name: string; text: string }>();

/** Makes each statement a WITH query, and selects one column of returned rows for each. */
function combineStatements(writes: readonly BatchedWrite[]): string {
  let parameterOffset = 0;
  const withQueries = writes.map(({ statement }, index) => {
    const text = statement.sql.replace(
      /\$(\d+)/g,
      (_match, position: string) => `$${Number(position) + parameterOffset}`,
    );
    parameterOffset += statement.params.length;
    return `write_${index} AS (${text})`;
  });
  const columns = writes.map((write, index) =>
    write.checkRows ? `(SELECT json_agg(write_${index}) FROM write_${index})` : "NULL",
  );
  return `WITH ${withQueries.join(", ")} SELECT ${columns.join(", ")}`;
}

/**
 * Sends several writes as one statement, since a round trip costs more than a small write. They
 * run in no fixed order on one snapshot, so none may depend on another or change the same row.
 */
export class StatementBatch {
  private readonly writes: BatchedWrite[] = [];

  add<Row>(write: BatchedWrite<Row>): void {
    this.writes.push(write);
  }

  async execute(client: PoolClient): Promise<void> {
    const writes = this.writes.splice(0);
    if (writes.length === 0) return;
    const key = writes.map((write) => write.statement.name).join();
    const { name, text } = getOrInsert(combinedQueries, key, () => ({
      name: `batch_${combinedQueries.size}`,
      text: combineStatements(writes),
    }));
    const { rows } = await client.query<(unknown[] | null)[]>({
      name,
      text,
      values: writes.flatMap(({ statement, values }) => fillPlaceholders(statement.params, values)),
      rowMode: "array",
    });
    writes.forEach((write, index) => write.checkRows?.(rows[0]?.[index] ?? []));
  }
}
