import { joinNonEmpty } from "@kithline/domain/text";

// `toLocaleString` builds a formatter on each call, which is too slow for list rows.
const countFormat = new Intl.NumberFormat();

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** Joins English words as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return joinNonEmpty([items.slice(0, -1).join(", "), items.at(-1)], " and ");
}

export function formatHeadline(person: { title?: string | null; company?: string | null }): string {
  return joinNonEmpty([person.title, person.company], " · ");
}

// A title or initial such as "Dr" or "J.", or the surname of "Smith, Jane".
const NAME_PREFIX_PATTERN = /[.,]$|^(dr|mr|mrs|ms|miss|mx|prof)$/i;

export function getFirstName(name: string): string {
  const words = name.trim().split(/\s+/);
  return words.find((word) => !NAME_PREFIX_PATTERN.test(word)) ?? name;
}

export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return joinNonEmpty([initials[0], initials.length > 1 && initials.at(-1)], "").toUpperCase();
}
