import * as z from "zod";
import { LIMITS } from "../limits";
import { createNullableTextSchema, nameSchema, nullableEmailSchema } from "../validation";
import { socialLinkSchema, socialLinksInputSchema } from "./social-links";

export const SHAREABLE_FIELDS = [
  "title",
  "company",
  "phone",
  "email",
  "bio",
  "photoUrl",
  "socialLinks",
] as const;

export type ShareableField = (typeof SHAREABLE_FIELDS)[number];

/** `full` is for someone the member gave their card to, and `public` for everyone else. */
export type CardAccess = "full" | "public";

const PUBLIC_FIELDS: readonly ShareableField[] = ["title", "company", "photoUrl"];

/** The fields that a user, a card and a contact have in common. */
export const cardFieldsSchema = z.object({
  name: z.string(),
  title: z.string().nullable(),
  company: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  bio: z.string().nullable(),
  photoUrl: z.string().nullable(),
  socialLinks: z.array(socialLinkSchema),
});

/** Validation for the card fields that a member can type, on a profile or on a contact. */
export const cardInputShape = {
  name: nameSchema,
  title: createNullableTextSchema("Title", LIMITS.shortTextLength),
  company: createNullableTextSchema("Company", LIMITS.shortTextLength),
  phone: createNullableTextSchema("Phone", LIMITS.phoneLength),
  email: nullableEmailSchema,
  socialLinks: socialLinksInputSchema,
};

/** `id` is the member's user id. A field is absent when the viewer may not see it. */
export const cardSchema = cardFieldsSchema.partial().extend({ id: z.string(), name: z.string() });

export type Card = z.output<typeof cardSchema>;

export function buildCard(
  member: Card & { sharedFields: readonly ShareableField[] },
  access: CardAccess,
): Card {
  const visibleFields = member.sharedFields.filter(
    (field) => access === "full" || PUBLIC_FIELDS.includes(field),
  );
  const visibleValues = Object.fromEntries(visibleFields.map((field) => [field, member[field]]));
  return { ...visibleValues, id: member.id, name: member.name };
}

export function reduceToPublicCard(card: Card): Card {
  return buildCard({ ...card, sharedFields: PUBLIC_FIELDS }, "public");
}
