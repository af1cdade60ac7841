import { buildContactDraft, type ContactDraft } from "./contact-draft";
import type { FieldValue } from "./field-value";

export interface ReadProblem {
  /** Where the user finds it in the file, as in "Row 7" or "Card 3". */
  location: string;
  reason: string;
}

export type ReadEntry = { location: string; draft: ContactDraft } | ReadProblem;

export function buildReadEntry(location: string, values: readonly FieldValue[]): ReadEntry {
  const draft = buildContactDraft(values);
  if (draft.name) return { location, draft };
  return { location, reason: "It has no name, company, email or phone." };
}
