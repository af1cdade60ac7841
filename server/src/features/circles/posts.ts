import { buildPage, type Page } from "@kithline/domain/api/pagination";
import { createPost, deletePost } from "@kithline/domain/circles/commands";
import { type CirclePost, type FeedPost, ownPostCollection } from "@kithline/domain/circles/post";
import { buildFeedCursor, postRoutes } from "@kithline/domain/circles/post-routes";
import { assertCircleOwner } from "@kithline/domain/circles/rules";
import { createNotFoundError } from "@kithline/domain/errors";
import { and, desc, eq, or, type SQL, sql } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { equalsAny } from "../../db/columns";
import { handleRoute, type MemberRequest, type RouteHandler } from "../../http/route-handler";
import { handleCommand, respondWithRecord } from "../../sync/command-handler";
import type { Repository } from "../../sync/repository";
import { getOwnMedia } from "../media/media-access";
import { signMediaUrl } from "../media/media-urls";
import { buildNotBlockedCondition, loadCards } from "../profile/cards";
import {
  buildActiveMemberCondition,
  getJoinedCircle,
  lockCircle,
  lockJoinedCircle,
} from "./circle-access";
import { recordFeedChange } from "./circle-changes";
import { deletePostRows } from "./circle-rows";
import { buildHiddenCard, buildListedMemberCondition } from "./member-list";
import { circlePostsTable, circlesTable } from "./tables";

const POSTS_PER_PAGE = 20;

const { id, circleId, authorId, createdAt } = circlePostsTable;

/** Selects the posts that are in one of the viewer's feeds. */
export function buildVisiblePostCondition(viewerId: string): SQL | undefined {
  const isCircleOwner = sql`EXISTS (SELECT 1 FROM ${circlesTable}
    WHERE ${circlesTable.id} = ${circleId} AND ${circlesTable.ownerId} = ${viewerId})`;
  return and(
    buildActiveMemberCondition(circleId, viewerId),
    or(buildNotBlockedCondition(authorId, viewerId), isCircleOwner),
  );
}

function presentPost(
  viewer: MemberContext,
  { mediaId, ...post }: typeof circlePostsTable.$inferSelect,
): CirclePost {
  return { ...post, mediaUrl: signMediaUrl(viewer, mediaId) };
}

export const ownPostRepository: Repository<CirclePost> = {
  collection: ownPostCollection,
  async load(viewer, ids) {
    const rows = await viewer.db
      .select()
      .from(circlePostsTable)
      .where(and(eq(authorId, viewer.userId), equalsAny(id, ids)));
    return rows.map((row) => presentPost(viewer, row));
  },
};

async function listPosts(
  request: MemberRequest<typeof postRoutes.listPosts>,
): Promise<Page<FeedPost>> {
  const { cursor } = request.input;
  const circle = await getJoinedCircle(request, request.input.id);
  const rows = await request.db
    .select()
    .from(circlePostsTable)
    .where(
      and(
        eq(circleId, circle.id),
        buildListedMemberCondition(circle, request.userId, authorId),
        cursor && sql`(${createdAt}, ${id}) < (${cursor[0]}, ${cursor[1]})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(POSTS_PER_PAGE + 1);

  const authorIds = rows.map((row) => row.authorId);
  const cards = await loadCards(request, authorIds, "public");
  const posts = rows.map((row) => ({
    ...presentPost(request, row),
    author: cards.get(row.authorId) ?? buildHiddenCard(row.authorId),
  }));
  return buildPage(posts, POSTS_PER_PAGE, buildFeedCursor);
}

export const postHandlers: RouteHandler[] = [
  handleRoute(postRoutes.listPosts, listPosts),

  handleCommand(createPost, {
    async execute(request) {
      const { mediaUrl, ...post } = request.input;
      const circle = await lockJoinedCircle(request, post.circleId);
      const media = await getOwnMedia(request, mediaUrl, post.mediaType);
      const { rowCount } = await request.db
        .insert(circlePostsTable)
        .values({ ...post, authorId: request.userId, mediaId: media.id, createdAt: request.now })
        .onConflictDoNothing();
      if (rowCount === 0) return (await request.records.getOrThrow(ownPostCollection, post.id)).id;

      request.markChanged([request.userId], ownPostCollection, [post.id]);
      await recordFeedChange(request, circle);
      return post.id;
    },
    respond: respondWithRecord(ownPostCollection),
  }),

  handleCommand(deletePost, {
    async execute(request) {
      const { db, userId } = request;
      const isThisPost = eq(id, request.input.id);
      const [post] = await db
        .select()
        .from(circlePostsTable)
        .where(and(isThisPost, or(eq(authorId, userId), buildVisiblePostCondition(userId))));
      const circle = post && (await lockCircle(request, post.circleId));
      if (!circle) throw createNotFoundError(ownPostCollection.label);
      if (post.authorId !== userId) assertCircleOwner(circle, userId);

      await deletePostRows(request, isThisPost);
      await recordFeedChange(request, circle);
    },
  }),
];
