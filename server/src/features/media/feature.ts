import { and, eq, lt, not, type SQL } from "drizzle-orm";
import { DateTime } from "luxon";
import type { ServerFeature } from "../../feature";
import { enqueueJob, type Job } from "../../jobs/jobs";
import { runWrite, type Write } from "../../sync/write";
import { buildUseConditions } from "./media-access";
import { deleteMediaFiles, deletePartialUploads } from "./media-files";
import { registerMediaRoutes } from "./media-routes";
import { mediaTable } from "./tables";

const deleteFilesJob: Job<{ mediaIds: string[] }> = {
  name: "deleteMediaFiles",
  async run({ config }, { mediaIds }) {
    for (const mediaId of mediaIds) await deleteMediaFiles(config, mediaId);
  },
};

async function deleteMedia(write: Write, condition: SQL | undefined): Promise<void> {
  const rows = await write.db.delete(mediaTable).where(condition).returning({ id: mediaTable.id });
  const payload = { mediaIds: rows.map((row) => row.id) };
  write.afterCommit((context) => deleteFilesJob.run(context, payload));
  // The queued copy finishes the work if this process stops right after the commit.
  await enqueueJob(write, deleteFilesJob, payload);
}

export const deleteUnusedMediaJob: Job = {
  name: "deleteUnusedMedia",
  schedule: "37 3 * * *",
  async run(context) {
    // The write that attaches an upload may still be in a phone's outbox.
    const cutoff = DateTime.utc().minus({ days: 1 });
    const isPastGracePeriod = lt(mediaTable.createdAt, cutoff.toISO());
    const isUnused = and(isPastGracePeriod, ...buildUseConditions(context).map(not));
    await runWrite(context, [], (write) => deleteMedia(write, isUnused));
    await deletePartialUploads(context.config, cutoff.toJSDate());
  },
};

export const mediaFeature: ServerFeature = {
  registerRawRoutes: registerMediaRoutes,
  jobs: [deleteFilesJob, deleteUnusedMediaJob],
  beforeAccountDeletion: (write, userId) => deleteMedia(write, eq(mediaTable.ownerId, userId)),
};
