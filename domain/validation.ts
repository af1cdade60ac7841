import * as z from "zod";
import { formatLimit, LIMITS } from "./limits";

// Zod's default messages name types and patterns, which users should not have to read.
z.config({
  customError: (issue) => {
    const fieldName = issue.path?.filter((segment) => typeof segment === "string").pop();
    return fieldName ? `"${fieldName}" is missing or not valid.` : "The request is not valid.";
  },
});

// PostgreSQL stores neither NUL nor unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/u;

export function createTextSchema(
  label: string,
  maxLength: number,
  baseSchema: z.ZodString = z.string().trim(),
): z.ZodString {
  return baseSchema
    .max(maxLength, {
      error: `${label} can be at most ${formatLimit(maxLength)} characters.`,
      abort: true,
    })
    .refine(
      (text) => !UNSTORABLE_CHARACTERS.test(text),
      `${label} has a character that can't be saved.`,
    );
}

/** Blank text parses to `null`. */
export function createNullableTextSchema(
  label: string,
  maxLength: number,
): z.ZodType<string | null, string | null> {
  return createTextSchema(label, maxLength)
    .nullable()
    .transform((text) => text || null);
}

export const idSchema = z.guid("That id is not valid.").toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const idListSchema = z
  .array(idSchema)
  .max(
    LIMITS.recordsPerBulkWrite,
    `Choose at most ${formatLimit(LIMITS.recordsPerBulkWrite)} at a time.`,
  );

const INVALID_DATE_OPTIONS = { error: "That date is not valid.", abort: true };
const CANONICAL_INSTANT_END = /\.\d{3}Z$/;

export const instantSchema = z.iso
  .datetime({ offset: true, ...INVALID_DATE_OPTIONS })
  .overwrite((text) => (CANONICAL_INSTANT_END.test(text) ? text : new Date(text).toISOString()))
  .refine((text) => text >= "1900" && text < "2200", INVALID_DATE_OPTIONS);

export const nameSchema = createTextSchema("Name", LIMITS.nameLength).min(1, "Enter a name.");

const EMAIL_PATTERN =
  /^[^\s@<>()[\]\\,;:"]+@(?:[^\s@<>()[\]\\,;:"./?#&]+\.)+[^\s@<>()[\]\\,;:"./?#&]{2,}$/;
// Mail software drops these, so they would give one mailbox any number of spellings.
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}]/u;
const INVALID_EMAIL_MESSAGE = "Enter an email address like name@example.com.";

export function isValidEmail(text: string): boolean {
  return (
    text.length <= LIMITS.emailLength &&
    EMAIL_PATTERN.test(text) &&
    !INVISIBLE_CHARACTERS.test(text)
  );
}

export const emailSchema = createTextSchema("Email", LIMITS.emailLength).refine(
  isValidEmail,
  INVALID_EMAIL_MESSAGE,
);

export const nullableEmailSchema = createNullableTextSchema("Email", LIMITS.emailLength).refine(
  (text) => text === null || isValidEmail(text),
  INVALID_EMAIL_MESSAGE,
);
