import { parseDigits } from "libphonenumber-js/min";
import { getOrInsert } from "../objects";
import { shortenUrl, type SocialLink } from "../profile/social-links";
import { foldText } from "../text";
import { listEmails, listPhones } from "./contact";
import type { ContactMethods } from "./contact-methods";
import { convertToE164 } from "./phones";

export interface MatchablePerson extends Partial<ContactMethods> {
  name: string;
  socialLinks?: readonly SocialLink[];
  linkedUserId?: string | null;
}

export type MatchReason = "name" | "email" | "phone" | "link";

export interface DuplicateMatch<Person> {
  person: Person;
  reasons: MatchReason[];
  /** The name and an email, phone or profile link both match. Anything less is a suggestion. */
  isCertain: boolean;
}

interface MatchKey {
  reason: MatchReason;
  value: string;
}

// Caps the matches per key, so that a switchboard number shared by thousands stays linear.
const MAX_MATCHES_PER_KEY = 5;
const PHONE_SUFFIX_LENGTH = 6;

// Parsing phone numbers dominates indexing, and records are immutable.
const keyCache = new WeakMap<MatchablePerson, { region: string | null; keys: MatchKey[] }>();
const blockingKeyCache = new WeakMap<MatchablePerson, string[]>();

/** Ignores case, accents, punctuation and word order, so "Test, René" equals "Rene Test". */
function buildNameKey(name: string): string {
  const words = foldText(name).split(/[\s,.-]+/);
  return words.filter(Boolean).sort().join(" ");
}

/** A bare domain names a company, not a person. Only Facebook keeps an identity in the query. */
function buildLinkKey({ url }: SocialLink): string | null {
  const address = url.includes("profile.php?") ? url : url.replace(/[?#].*$/, "");
  const key = shortenUrl(address).toLowerCase();
  return key.includes("/") ? key.replace(/^\w+\.(?=linkedin\.com)/, "") : null;
}

function buildPhoneKey(phone: string, region: string | null): string {
  return convertToE164(phone, region) ?? phone.replace(/\D/g, "");
}

function buildMatchKeys(
  person: MatchablePerson,
  getPhoneKey: (phone: string) => string,
): MatchKey[] {
  const valuesByReason: [MatchReason, (string | null)[]][] = [
    ["name", [buildNameKey(person.name)]],
    ["email", listEmails(person).map((email) => email.trim().toLowerCase())],
    ["phone", listPhones(person).map(getPhoneKey)],
    ["link", (person.socialLinks ?? []).map(buildLinkKey)],
  ];
  return valuesByReason.flatMap(([reason, values]) =>
    values.flatMap((value) => (value ? { reason, value: `${reason}:${value}` } : [])),
  );
}

function listMatchKeys(person: MatchablePerson, region: string | null): MatchKey[] {
  const cached = keyCache.get(person);
  if (cached?.region === region) return cached.keys;
  const keys = buildMatchKeys(person, (phone) => buildPhoneKey(phone, region));
  keyCache.set(person, { region, keys });
  return keys;
}

/** The last digits before any extension, which every spelling of a number shares. */
function getPhoneSuffix(phone: string): string {
  const number = phone.replace(/(\d)[\s(.-]*[a-z#;,].*$/i, "$1");
  return parseDigits(number).slice(-PHONE_SUFFIX_LENGTH);
}

/** Keys that need no phone parsing. People who share none of them need not be compared. */
export function listBlockingKeys(person: MatchablePerson): string[] {
  return getOrInsert(blockingKeyCache, person, () =>
    buildMatchKeys(person, getPhoneSuffix).map((key) => key.value),
  );
}

/** Adds each identifier paired with the name, so that the cap never hides a certain match. */
function listLookupValues(keys: readonly MatchKey[]): string[] {
  const nameKey = keys.find((key) => key.reason === "name");
  const identifiers = keys.filter((key) => key !== nameKey);
  const pairedValues = nameKey ? identifiers.map((key) => `${nameKey.value}\n${key.value}`) : [];
  return [...pairedValues, ...keys.map((key) => key.value)];
}

/** Finds the people who may be the same person as a candidate, in constant time per look-up. */
export class DuplicateIndex<Person extends MatchablePerson> {
  private readonly peopleByKey = new Map<string, Person[]>();

  /** `region` is the account's, for phone numbers without a country prefix. */
  constructor(
    private readonly region: string | null,
    people: Iterable<Person> = [],
  ) {
    for (const person of people) this.add(person);
  }

  add(person: Person): void {
    for (const value of listLookupValues(listMatchKeys(person, this.region))) {
      const people = getOrInsert(this.peopleByKey, value, () => []);
      if (people.length < MAX_MATCHES_PER_KEY) people.push(person);
    }
  }

  /** Returns the strongest match first. Two different members never match. */
  findMatches(candidate: MatchablePerson): DuplicateMatch<Person>[] {
    const candidateKeys = listMatchKeys(candidate, this.region);
    const candidateValues = new Set(candidateKeys.map((key) => key.value));
    const people = new Set(
      listLookupValues(candidateKeys).flatMap((value) => this.peopleByKey.get(value) ?? []),
    );
    return [...people]
      .filter((person) => person !== candidate && !areDifferentMembers(person, candidate))
      .map((person) => {
        const keys = listMatchKeys(person, this.region);
        const sharedKeys = keys.filter((key) => candidateValues.has(key.value));
        const reasons = [...new Set(sharedKeys.map((key) => key.reason))];
        return { person, reasons, isCertain: reasons.includes("name") && reasons.length > 1 };
      })
      .sort((first, second) => scoreMatch(second) - scoreMatch(first));
  }
}

export function areDifferentMembers(first: MatchablePerson, second: MatchablePerson): boolean {
  return (
    !!first.linkedUserId && !!second.linkedUserId && first.linkedUserId !== second.linkedUserId
  );
}

function scoreMatch({ reasons, isCertain }: DuplicateMatch<unknown>): number {
  return (isCertain ? 10 : 0) + reasons.filter((reason) => reason !== "name").length;
}
