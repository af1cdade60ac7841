import type { Contact } from "../contacts/contact";
import { buildContactMethods, type ContactMethods } from "../contacts/contact-methods";
import { formatLimit, LIMITS } from "../limits";
import {
  deduplicateLinks,
  detectLinkType,
  type SocialLink,
  socialLinkInputSchema,
  type SocialLinkType,
} from "../profile/social-links";
import { joinNonEmpty } from "../text";
import { instantSchema, isValidEmail } from "../validation";
import { type ContactField, FIELD_LABELS, type FieldValue } from "./field-value";
import { isPartOfName, joinNameParts, NAME_PART_FIELDS } from "./person-name";

/** Valid as `createContact` input, except that `name` is empty when nothing can serve as one. */
export interface ContactDraft
  extends ContactMethods, Pick<Contact, "name" | "title" | "company" | "socialLinks" | "notes"> {
  connectedAt?: string;
  place?: string | null;
  bio?: string | null;
}

interface AcceptedValues {
  texts: Partial<Record<ContactField, string>>;
  phones: string[];
  emails: string[];
  links: SocialLink[];
  notes: Set<string>;
}

const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;
const PLAIN_LINE = /^[ -~\u00a1-\ud7ff]*$/;
const DIGIT = /\p{Nd}/u;
const TRUNCATION_NOTICE = `\n[Cut here: notes hold ${formatLimit(LIMITS.notesLength)} characters.]`;

/** A value that has no field, or that fails its field's validation, is kept in the notes. */
export function buildContactDraft(values: readonly FieldValue[]): ContactDraft {
  const accepted: AcceptedValues = {
    texts: {},
    phones: [],
    emails: [],
    links: [],
    notes: new Set(),
  };
  const labelledLines = new Set<string>();
  for (const value of values) {
    const text = cleanText(value);
    if (!text) continue;
    if (value.field === "other") labelledLines.add(`${cleanLine(value.label)}: ${text}`);
    else if (!acceptValue(accepted, value.field, text, value.linkType)) {
      labelledLines.add(`${FIELD_LABELS[value.field]}: ${text}`);
    }
  }

  const { title = null, company = null, connectedAt, place, bio } = accepted.texts;
  const { phone, otherPhones, email, otherEmails } = buildContactMethods(
    accepted.phones,
    accepted.emails,
  );
  const fullName =
    accepted.texts.name || joinNameParts(accepted.texts) || company || email || phone || "";
  const name = truncateText(fullName, LIMITS.nameLength);
  if (name !== fullName) labelledLines.add(`${FIELD_LABELS.name}: ${fullName}`);
  for (const field of accepted.texts.name ? NAME_PART_FIELDS : []) {
    const part = accepted.texts[field];
    if (part && !isPartOfName(part, fullName)) labelledLines.add(`${FIELD_LABELS[field]}: ${part}`);
  }

  return {
    name,
    title,
    company,
    phone,
    otherPhones,
    email,
    otherEmails,
    socialLinks: deduplicateLinks(accepted.links),
    notes: limitNotes(joinNonEmpty([...accepted.notes, [...labelledLines].join("\n")], "\n\n")),
    ...(connectedAt && { connectedAt }),
    ...(place && { place }),
    ...(bio && { bio }),
  };
}

export function hasTruncatedNotes(draft: ContactDraft): boolean {
  return draft.notes.endsWith(TRUNCATION_NOTICE);
}

/** Returns `false` when `field` is full or `text` is not valid for it. */
function acceptValue(
  accepted: AcceptedValues,
  field: ContactField,
  text: string,
  linkType: SocialLinkType | undefined,
): boolean {
  // Phones and emails have a primary value besides the list of others.
  const maxMethodCount = LIMITS.valuesPerField + 1;

  switch (field) {
    case "phone":
      return (
        text.length <= LIMITS.phoneLength &&
        DIGIT.test(text) &&
        appendItem(accepted.phones, text, maxMethodCount)
      );
    case "email":
      return isValidEmail(text) && appendItem(accepted.emails, text, maxMethodCount);
    case "link": {
      const link = socialLinkInputSchema.safeParse({ url: upgradeSocialUrl(text), type: linkType });
      return link.success && appendItem(accepted.links, link.data, LIMITS.valuesPerField);
    }
    case "notes":
      accepted.notes.add(text);
      return true;
    case "connectedAt":
      return setOnce(accepted, field, instantSchema.safeParse(text).data);
    case "bio":
      return text.length <= LIMITS.textLength && setOnce(accepted, field, text);
    case "title":
    case "company":
    case "place":
      return text.length <= LIMITS.shortTextLength && setOnce(accepted, field, text);
    default:
      return setOnce(accepted, field, text);
  }
}

function setOnce(
  { texts }: AcceptedValues,
  field: ContactField,
  text: string | undefined,
): boolean {
  return text !== undefined && (texts[field] ??= text) === text;
}

function appendItem<Item>(items: Item[], item: Item, maxCount: number): boolean {
  if (items.length >= maxCount) return false;
  items.push(item);
  return true;
}

/** The social networks all serve https. Another site may not, so its address is left as it is. */
export function upgradeSocialUrl(url: string): string {
  const secureUrl = url.replace(/^http:/i, "https:");
  return secureUrl === url || detectLinkType(secureUrl) === "website" ? url : secureUrl;
}

function cleanText({ field, text }: FieldValue): string {
  const isMultiline = field === "notes" || field === "bio" || field === "other";
  if (!isMultiline) return cleanLine(text);
  return text.replace(UNSTORABLE_CHARACTERS, "").replace(/\r\n?/g, "\n").trim();
}

function cleanLine(text: string): string {
  if (PLAIN_LINE.test(text)) return text.trim();
  return text
    .replace(UNSTORABLE_CHARACTERS, "")
    .replace(/[\r\n\t\u00a0]+/g, " ")
    .trim();
}

/** Never splits a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(UNSTORABLE_CHARACTERS, "").trimEnd();
}

function limitNotes(notes: string): string {
  if (notes.length <= LIMITS.notesLength) return notes;
  return truncateText(notes, LIMITS.notesLength - TRUNCATION_NOTICE.length) + TRUNCATION_NOTICE;
}
