import { listEmails, listPhones } from "../contacts/contact";
import { buildContactDraft, type ContactDraft } from "../formats/contact-draft";
import type { FieldValue } from "../formats/field-value";

const TEXT_FIELDS = ["title", "company", "connectedAt", "place", "bio", "notes"] as const;

function listDetails(draft: ContactDraft): FieldValue[] {
  return [
    ...TEXT_FIELDS.map((field) => ({ field, text: draft[field] ?? "" })),
    ...listPhones(draft).map((text): FieldValue => ({ field: "phone", text })),
    ...listEmails(draft).map((text): FieldValue => ({ field: "email", text })),
    ...draft.socialLinks.map(({ type, url }): FieldValue => ({
      field: "link",
      text: url,
      linkType: type,
    })),
  ];
}

/** Where both have a value, `first` wins and the other value goes to the notes. */
export function mergeDrafts(first: ContactDraft, second: ContactDraft): ContactDraft {
  return buildContactDraft([
    { field: "name", text: first.name },
    ...listDetails(first),
    ...listDetails(second),
  ]);
}
