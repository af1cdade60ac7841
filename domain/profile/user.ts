import * as z from "zod";
import type { Collection } from "../sync/collection";
import { cardFieldsSchema, SHAREABLE_FIELDS } from "./card";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

/** A member's own record. `name` is empty until Profile setup is saved. */
export const userSchema = cardFieldsSchema.extend({
  id: z.string(),
  /** The sign-in address, or Apple's subject for an account without one. */
  authId: z.string(),
  signInEmail: z.string().nullable(),
  /** The name that Apple gave at the first sign-in, which Profile setup starts from. */
  suggestedName: z.string().nullish(),
  shareToken: z.string(),
  sharedFields: z.array(z.enum(SHAREABLE_FIELDS)),
  discoverable: z.boolean(),
  themePref: z.enum(THEME_PREFERENCES),
  /** ISO 3166 country code, for reading phone numbers that have no country prefix. */
  region: z.string().nullable(),
  /** IANA time zone, for the server's calendar-day rules. */
  timeZone: z.string(),
  createdAt: z.string(),
});

export type User = z.output<typeof userSchema>;
export type ThemePreference = User["themePref"];

/** Holds one record: the signed-in member. */
export const userCollection: Collection<User, never> = {
  name: "users",
  label: "account",
  indexes: [],
  bucketCount: 1,
};
