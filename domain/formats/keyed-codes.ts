import { splitEscapedText, unescapeText } from "./escaped-text";
import type { ContactField, FieldValue } from "./field-value";

// MECARD and BIZCARD share one syntax: KEY:value pairs that end in semicolons.

const MECARD_FIELDS: Record<string, ContactField> = {
  N: "name",
  ORG: "company",
  TITLE: "title",
  TEL: "phone",
  "TEL-AV": "phone",
  EMAIL: "email",
  URL: "link",
  NOTE: "notes",
  MEMO: "notes",
};

const BIZCARD_FIELDS: Record<string, ContactField> = {
  N: "givenName",
  X: "familyName",
  T: "title",
  C: "company",
  B: "phone",
  M: "phone",
  F: "phone",
  E: "email",
};

const LABELS_BY_KEY: Record<string, string> = {
  A: "Address",
  ADR: "Address",
  BDAY: "Birthday",
  NICKNAME: "Nickname",
  SOUND: "Pronunciation",
};

function readPairs(body: string, fieldsByKey: Record<string, ContactField>): FieldValue[] {
  return splitEscapedText(body, ";").flatMap((pair): FieldValue[] => {
    const colonIndex = pair.indexOf(":");
    const value = pair.slice(colonIndex + 1);
    const text = unescapeText(value);
    if (colonIndex < 0) return [{ field: "notes", text }];

    const key = pair.slice(0, colonIndex).trim();
    const field = fieldsByKey[key.toUpperCase()];
    if (field === "name") return readFamilyFirstName(value);
    if (field) return [{ field, text }];
    return [{ field: "other", label: LABELS_BY_KEY[key.toUpperCase()] ?? key, text }];
  });
}

function readFamilyFirstName(value: string): FieldValue[] {
  const [familyName = "", ...givenNames] = splitEscapedText(value, ",").map(unescapeText);
  return [
    { field: "familyName", text: familyName },
    { field: "givenName", text: givenNames.join(" ") },
  ];
}

export function readMecard(body: string): FieldValue[] {
  return readPairs(body, MECARD_FIELDS);
}

export function readBizcard(body: string): FieldValue[] {
  return readPairs(body, BIZCARD_FIELDS);
}
