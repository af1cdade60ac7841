import * as z from "zod";
import { MEDIA_TYPES } from "../media/media";
import { cardSchema } from "../profile/card";
import type { Collection } from "../sync/collection";

export const circlePostSchema = z.object({
  id: z.string(),
  circleId: z.string(),
  authorId: z.string(),
  mediaUrl: z.string(),
  mediaType: z.enum(MEDIA_TYPES),
  caption: z.string(),
  createdAt: z.string(),
});

export const feedPostSchema = circlePostSchema.extend({ author: cardSchema });

export type CirclePost = z.output<typeof circlePostSchema>;
export type FeedPost = z.output<typeof feedPostSchema>;

/** Only my own posts, so that posting works offline. Other members' posts are paged. */
export const ownPostCollection: Collection<CirclePost, "circleId"> = {
  name: "circlePosts",
  label: "post",
  indexes: ["circleId"],
  bucketCount: 8,
};
