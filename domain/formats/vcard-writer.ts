import { listEmails, listPhones } from "../contacts/contact";
import { detectLinkType, type SocialLink } from "../profile/social-links";
import { joinNonEmpty } from "../text";
import type { ContactDraft } from "./contact-draft";
import { escapeText } from "./escaped-text";
import { VCARD_EXTENSIONS } from "./vcard-fields";

function writeProperty(name: string, text: string | null | undefined): string | null {
  return text ? `${name}:${escapeText(text)}` : null;
}

/** Phones file a contact by `N`. A name with a comma ("Lee, PhD") has no certain family name. */
function writeStructuredName(name: string): string {
  const spaceIndex = name.includes(",") ? -1 : name.lastIndexOf(" ");
  if (spaceIndex < 0) return `N:;${escapeText(name)};;;`;
  return `N:${escapeText(name.slice(spaceIndex + 1))};${escapeText(name.slice(0, spaceIndex))};;;`;
}

function writeLink({ type, url }: SocialLink): string {
  const parameter = type === detectLinkType(url) ? "" : `;${VCARD_EXTENSIONS.linkType}=${type}`;
  return `URL${parameter}:${escapeText(url, /\\/g)}`;
}

/**
 * Writes vCard 3.0 without folding, which some QR scanners mishandle. The bio is written only on
 * request, since other apps don't show it and it would make a QR code too dense.
 */
export function writeVCard(
  person: Partial<ContactDraft> & { name: string },
  { includesBio = false } = {},
): string {
  const lines = [
    "BEGIN:VCARD",
    "VERSION:3.0",
    writeStructuredName(person.name),
    writeProperty("FN", person.name),
    writeProperty("ORG", person.company),
    writeProperty("TITLE", person.title),
    ...listPhones(person).map((phone) => writeProperty("TEL", phone)),
    ...listEmails(person).map((email) => writeProperty("EMAIL", email)),
    ...(person.socialLinks ?? []).map(writeLink),
    writeProperty("NOTE", person.notes),
    writeProperty(VCARD_EXTENSIONS.connectedAt, person.connectedAt),
    writeProperty(VCARD_EXTENSIONS.place, person.place),
    includesBio && writeProperty(VCARD_EXTENSIONS.bio, person.bio),
    "END:VCARD",
  ];
  return `${joinNonEmpty(lines, "\r\n")}\r\n`;
}
