import { deduplicateBy } from "../objects";
import { type Contact, listEmails, listPhones } from "./contact";

export type ContactMethods = Pick<Contact, "phone" | "otherPhones" | "email" | "otherEmails">;

/** Drops repeated values, and makes the first phone and the first email the primary ones. */
export function buildContactMethods(
  phones: readonly string[],
  emails: readonly string[],
): ContactMethods {
  const [phone = null, ...otherPhones] = deduplicateBy(phones, (value) =>
    value.replace(/[\s().-]/g, ""),
  );
  const [email = null, ...otherEmails] = deduplicateBy(emails, (value) => value.toLowerCase());
  return { phone, otherPhones, email, otherEmails };
}

export function combineContactMethods(
  preferred: Partial<ContactMethods>,
  other: Partial<ContactMethods>,
): ContactMethods {
  return buildContactMethods(
    [...listPhones(preferred), ...listPhones(other)],
    [...listEmails(preferred), ...listEmails(other)],
  );
}
