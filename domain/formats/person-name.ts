import { foldText, joinNonEmpty } from "../text";

export const NAME_PART_FIELDS = ["givenName", "middleName", "familyName"] as const;

type NameParts = Partial<Record<(typeof NAME_PART_FIELDS)[number], string>>;

// Chinese, Japanese and Korean names put the family name first.
const CJK_TEXT = /^[\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+$/;
// Keeps the comparison linear when a name field holds a whole document.
const MAX_COMPARED_LENGTH = 500;

export function joinNameParts({ givenName, middleName, familyName }: NameParts): string {
  const parts = [givenName, middleName, familyName];
  const isFamilyNameFirst = CJK_TEXT.test(parts.join(""));
  return joinNonEmpty(isFamilyNameFirst ? [familyName, middleName, givenName] : parts, " ");
}

export function isPartOfName(part: string, fullName: string): boolean {
  const comparedName = fullName.slice(0, MAX_COMPARED_LENGTH);
  if (comparedName.includes(part)) return true;
  const foldedName = foldText(comparedName);
  return foldText(part)
    .split(/[\s,.]+/)
    .every((word) => foldedName.includes(word));
}
