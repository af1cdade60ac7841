import { createValidationError } from "@kithline/domain/errors";
import type { MediaType } from "@kithline/domain/media/media";
import { and, eq, or, type SQL, sql } from "drizzle-orm";
import type { MemberContext, ServerContext } from "../../context";
import { parseMediaId } from "./media-urls";
import { type MediaRow, mediaTable } from "./tables";

/** Lists a condition for each way that a media row can be in use, optionally for one viewer. */
export function buildUseConditions({ features }: ServerContext, viewerId?: string): SQL[] {
  return features
    .flatMap((feature) => feature.mediaUses ?? [])
    .map((use) => {
      const isVisible = viewerId ? use.buildViewerCondition(viewerId) : undefined;
      const condition = and(eq(use.mediaIdColumn, mediaTable.id), isVisible);
      return sql`EXISTS (SELECT 1 FROM ${use.mediaIdColumn.table} WHERE ${condition})`;
    });
}

export async function findVisibleMedia(
  viewer: MemberContext,
  mediaId: string,
): Promise<MediaRow | undefined> {
  const { db, userId } = viewer;
  const isVisible = or(eq(mediaTable.ownerId, userId), ...buildUseConditions(viewer, userId));
  const [media] = await db
    .select()
    .from(mediaTable)
    .where(and(eq(mediaTable.id, mediaId), isVisible));
  return media;
}

/** Resolves a URL that a client wants to attach. A member can attach only their own uploads. */
export async function getOwnMedia(
  context: MemberContext,
  mediaUrl: string,
  expectedType?: MediaType,
): Promise<MediaRow> {
  const mediaId = parseMediaId(mediaUrl);
  const [media] = mediaId
    ? await context.db.select().from(mediaTable).where(eq(mediaTable.id, mediaId))
    : [];
  if (media?.ownerId !== context.userId || (expectedType && media.mediaType !== expectedType)) {
    throw createValidationError(`That ${expectedType ?? "file"} isn't one of your uploads.`);
  }
  return media;
}
