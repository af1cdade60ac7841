import type { SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

/** A column that refers to uploaded media. A file that no such column refers to is deleted. */
export interface MediaUse {
  mediaIdColumn: AnyPgColumn;
  /** Selects the rows of the column's table that `viewerId` may currently see. */
  buildViewerCondition(viewerId: string): SQL | undefined;
}
