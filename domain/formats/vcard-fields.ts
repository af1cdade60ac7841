import { SOCIAL_LINK_TYPES } from "../profile/social-links";
import { joinNonEmpty } from "../text";
import { splitEscapedText, unescapeText } from "./escaped-text";
import type { ContactField, FieldValue } from "./field-value";
import type { VCardProperty } from "./vcard-properties";

/** Our own names for what vCard has no property or parameter for. */
export const VCARD_EXTENSIONS = {
  connectedAt: "X-KITHLINE-CONNECTED",
  place: "X-KITHLINE-PLACE",
  bio: "X-KITHLINE-BIO",
  linkType: "X-LINK-TYPE",
} as const;

const FIELDS_BY_PROPERTY = new Map<string, ContactField>([
  ["FN", "name"],
  ["TITLE", "title"],
  ["NOTE", "notes"],
  [VCARD_EXTENSIONS.connectedAt, "connectedAt"],
  [VCARD_EXTENSIONS.place, "place"],
  [VCARD_EXTENSIONS.bio, "bio"],
]);

const LABELS_BY_PROPERTY = new Map([
  ["BDAY", "Birthday"],
  ["GEO", "Location"],
  ["IMPP", "Messenger"],
  ["LABEL", "Address label"],
  ["LANG", "Language"],
  ["TZ", "Time zone"],
  ["X-ABDATE", "Date"],
  ["X-ABRELATEDNAMES", "Related"],
]);

// Binary data, and the exporting program's own metadata.
const IGNORED_PROPERTIES = new Set(
  `VERSION PRODID REV UID KIND CLASS PROFILE NAME SOURCE MAILER SORT-STRING CLIENTPIDMAP XML FBURL
  PHOTO LOGO SOUND KEY X-ABUID X-ABADR X-ABSHOWAS X-ID X-ETAG X-GENERATOR X-IMAGEHASH X-IMAGETYPE
  X-ADDRESSING-GRAMMAR X-SHARED-PHOTO-DISPLAY-PREF X-MOZILLA-HTML X-EVOLUTION-FILE-AS`.split(/\s+/),
);
const IGNORED_PREFIXES = /^(X-MS-OL-|X-MS-CARDPICTURE|X-COUCHDB-|X-FC-|X-WALLPAPER|VND-63-)/;

export function isIgnoredProperty({ name }: VCardProperty): boolean {
  return IGNORED_PROPERTIES.has(name) || IGNORED_PREFIXES.test(name);
}

function getDefaultLabel(propertyName: string): string {
  const words = propertyName.replace(/^X-(MS-|EVOLUTION-)?/, "").replace(/-/g, " ");
  const isReadable = /^[A-Z ]{1,40}$/.test(words);
  const derivedLabel = isReadable ? words.charAt(0) + words.slice(1).toLowerCase() : "Other";
  return LABELS_BY_PROPERTY.get(propertyName) ?? derivedLabel;
}

function splitComponents(value: string): string[] {
  return splitEscapedText(value, ";").map((component) => unescapeText(component).trim());
}

export function mapStructuredName(value: string): FieldValue[] {
  const [family = "", given = "", middle = "", prefix = "", ...suffixes] = splitComponents(value);
  return [
    { field: "familyName", text: family },
    { field: "givenName", text: given },
    { field: "middleName", text: middle },
    { field: "other", label: "Name prefix", text: prefix },
    { field: "other", label: "Name suffix", text: joinNonEmpty(suffixes, " ") },
  ];
}

/** `value` is decoded but still escaped. `customLabel` is the user's own label for the property. */
export function mapProperty(
  { name, parameters }: VCardProperty,
  value: string,
  customLabel: string | undefined,
): FieldValue[] {
  const text = unescapeText(value).trim();
  switch (name) {
    case "ORG": {
      const [company = "", ...units] = splitComponents(value);
      return [
        { field: "company", text: company },
        { field: "other", label: "Department", text: joinNonEmpty(units, ", ") },
      ];
    }
    case "ADR": {
      const addressLines = splitComponents(value).flatMap((component) => component.split(/\r?\n/));
      return [{ field: "other", label: "Address", text: joinNonEmpty(addressLines, ", ") }];
    }
    case "TEL":
      return [{ field: "phone", text: text.replace(/^tel:/i, "") }];
    case "EMAIL":
      return [{ field: "email", text: text.replace(/^mailto:/i, "") }];
    case "URL":
    case "SOCIALPROFILE":
    case "X-SOCIALPROFILE": {
      const declaredType = parameters.get(VCARD_EXTENSIONS.linkType)?.toLowerCase();
      const linkType = SOCIAL_LINK_TYPES.find((type) => type === declaredType);
      return [{ field: "link", text, linkType }];
    }
    default: {
      const field = FIELDS_BY_PROPERTY.get(name);
      if (field) return [{ field, text }];
      return [{ field: "other", label: customLabel || getDefaultLabel(name), text }];
    }
  }
}
