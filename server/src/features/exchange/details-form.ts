import { isDeepStrictEqual } from "node:util";
import { createConflictError } from "@kithline/domain/errors";
import { suggestionCollection } from "@kithline/domain/exchange/suggestion";
import { LIMITS } from "@kithline/domain/limits";
import { cardInputShape } from "@kithline/domain/profile/card";
import { createTextSchema } from "@kithline/domain/validation";
import { and, eq, isNull } from "drizzle-orm";
import * as z from "zod";
import type { ServerContext } from "../../context";
import { consumeRateLimit, type RateLimit } from "../../security/rate-limits";
import { runWrite } from "../../sync/write";
import { suggestionsTable } from "./tables";

const MAX_PENDING_FORMS = 500;

const FORMS_PER_CODE: RateLimit = {
  name: "details-forms-code",
  maxCount: 60,
  windowSeconds: 15 * 60,
  message: "This card has had a lot of replies.",
};
// A whole venue shares one address.
const FORMS_PER_IP_ADDRESS: RateLimit = {
  name: "details-forms-ip",
  maxCount: 2_000,
  windowSeconds: 60 * 60,
  message: "A lot of replies have come from this network.",
};

export const detailsFormSchema = z
  .object({ ...cardInputShape, message: createTextSchema("The message", LIMITS.textLength) })
  .omit({ socialLinks: true })
  .refine(({ email, phone }) => email !== null || phone !== null, {
    path: ["email"],
    error: "Enter an email address or a phone number.",
  });

type DetailsForm = z.output<typeof detailsFormSchema>;

export type DetailsFormField = keyof DetailsForm;

interface Submission {
  ownerId: string;
  shareToken: string;
  ipAddress: string;
  form: DetailsForm;
}

export async function saveDetailsForm(
  context: ServerContext,
  { ownerId, shareToken, ipAddress, form }: Submission,
): Promise<void> {
  // Keyed by code, so that refreshing it ends a flood and lets real replies through again.
  await consumeRateLimit(context, FORMS_PER_CODE, shareToken);
  await consumeRateLimit(context, FORMS_PER_IP_ADDRESS, ipAddress);
  const { message, ...formDetails } = form;

  await runWrite(context, [ownerId], async (write) => {
    const pendingForms = await write.db
      .select({ formDetails: suggestionsTable.formDetails, message: suggestionsTable.message })
      .from(suggestionsTable)
      .where(and(eq(suggestionsTable.ownerId, ownerId), isNull(suggestionsTable.memberId)));
    // On a weak signal, people press Send more than once.
    if (pendingForms.some((row) => isDeepStrictEqual(row, { formDetails, message }))) return;
    if (pendingForms.length >= MAX_PENDING_FORMS) {
      throw createConflictError(
        "limit_reached",
        `This card already has ${MAX_PENDING_FORMS} replies waiting. Try again later.`,
      );
    }
    const rows = await write.db
      .insert(suggestionsTable)
      .values({ ownerId, formDetails, message, metAt: write.now })
      .returning({ id: suggestionsTable.id });
    for (const { id } of rows) write.markChanged([ownerId], suggestionCollection, [id]);
  });
}
