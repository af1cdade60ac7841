import * as z from "zod";
import { createPageSchema } from "../api/pagination";
import type { Route } from "../api/route";
import { LIMITS } from "../limits";
import { MEDIA_TYPES } from "../media/media";
import { createTextSchema, idParamsSchema, idSchema, instantSchema } from "../validation";
import { type CirclePost, circlePostSchema, feedPostSchema } from "./post";

const CURSOR_SEPARATOR = "_";

export function buildFeedCursor({ createdAt, id }: CirclePost): string {
  return createdAt + CURSOR_SEPARATOR + id;
}

const feedCursorSchema = z
  .string()
  .transform((text) => text.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([instantSchema, idSchema]));

const captionSchema = createTextSchema("Caption", LIMITS.textLength).default("");

const postResource = { path: "/posts/:id", params: idParamsSchema };

export const postRoutes = {
  listPosts: {
    method: "GET",
    path: "/circles/:id/posts",
    summary: "Read a circle's feed, newest first",
    params: idParamsSchema,
    query: z.object({ cursor: feedCursorSchema.optional() }),
    response: createPageSchema(feedPostSchema),
  },
  createPost: {
    ...postResource,
    method: "PUT",
    summary: "Post one of my uploads to a circle, under the client's id",
    body: z.object({
      circleId: idSchema,
      mediaUrl: z.string(),
      mediaType: z.enum(MEDIA_TYPES),
      caption: captionSchema,
    }),
    response: circlePostSchema,
  },
  deletePost: {
    ...postResource,
    method: "DELETE",
    summary: "Delete my post, or any post of a circle that I own",
  },
} satisfies Record<string, Route>;
