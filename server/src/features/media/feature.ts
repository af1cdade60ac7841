import { and, eq, lt, not, type SQL, sql } from "drizzle-orm";
import type { ServerFeature } from "../../feature";
import type { Job } from "../../jobs/jobs";
import { runWrite, type Write } from "../../sync/write";
import { buildUseConditions } from "./media-access";
import { deleteMediaFiles } from "./media-files";
import { registerMediaRoutes } from "./media-routes";
import { mediaTable } from "./tables";

async function deleteMedia(write: Write, condition: SQL | undefined): Promise<void> {
  const rows = await write.db.delete(mediaTable).where(condition).returning({ id: mediaTable.id });
  write.afterCommit(async ({ config }) => {
    for (const { id } of rows) await deleteMediaFiles(config, id);
  });
}

export const deleteUnusedMediaJob: Job = {
  name: "deleteUnusedMedia",
  schedule: "37 3 * * *",
  run(context) {
    // The write that attaches an upload may still be in a phone's outbox.
    const isPastGracePeriod = lt(mediaTable.createdAt, sql`now() - interval '1 day'`);
    const isUnused = and(isPastGracePeriod, ...buildUseConditions(context).map(not));
    return runWrite(context, [], (write) => deleteMedia(write, isUnused));
  },
};

export const mediaFeature: ServerFeature = {
  registerRawRoutes: registerMediaRoutes,
  jobs: [deleteUnusedMediaJob],
  beforeAccountDeletion: (write, userId) => deleteMedia(write, eq(mediaTable.ownerId, userId)),
};
