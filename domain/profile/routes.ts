import { IANAZone } from "luxon";
import * as z from "zod";
import { createPageSchema } from "../api/pagination";
import type { Route } from "../api/route";
import { createCodeSchema } from "../codes/schemas";
import { LIMITS } from "../limits";
import { createNullableTextSchema, createTextSchema } from "../validation";
import { cardInputShape, cardSchema, SHAREABLE_FIELDS } from "./card";
import { THEME_PREFERENCES, userSchema } from "./user";

export const MIN_MEMBER_QUERY_LENGTH = 2;

export const profileInputSchema = z
  .object({
    ...cardInputShape,
    bio: createNullableTextSchema("Bio", LIMITS.textLength),
    photoUrl: createNullableTextSchema("The photo address", LIMITS.urlLength),
    // "name" is accepted and ignored, because the name is always on the card.
    sharedFields: z
      .array(z.enum([...SHAREABLE_FIELDS, "name"]))
      .transform((fields) => SHAREABLE_FIELDS.filter((field) => fields.includes(field))),
    discoverable: z.boolean(),
    themePref: z.enum(THEME_PREFERENCES),
    region: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .nullable(),
    timeZone: createTextSchema("The time zone", LIMITS.shortTextLength).refine(
      (zone) => IANAZone.isValidZone(zone),
      "That time zone is not valid.",
    ),
  })
  .partial();

export const profileRoutes = {
  getProfile: { method: "GET", path: "/me", summary: "Read my profile", response: userSchema },
  updateProfile: {
    method: "PATCH",
    path: "/me",
    summary: "Change fields of my profile",
    body: profileInputSchema,
    response: userSchema,
  },
  refreshShareToken: {
    method: "POST",
    path: "/me/share-token",
    summary: "Replace my share token",
    response: userSchema,
  },
  getCard: {
    method: "GET",
    path: "/cards/:shareToken",
    summary: "Read the card behind a share token",
    params: z.object({ shareToken: createCodeSchema("profile") }),
    response: cardSchema,
  },
  searchMembers: {
    method: "GET",
    path: "/members",
    summary: "Search discoverable members by name or company",
    query: z.object({
      q: createTextSchema("The search", LIMITS.shortTextLength).min(
        MIN_MEMBER_QUERY_LENGTH,
        "Type at least two letters.",
      ),
      cursor: z
        .string()
        .regex(/^\d{1,6}$/)
        .optional(),
    }),
    response: createPageSchema(cardSchema),
  },
} satisfies Record<string, Route>;
