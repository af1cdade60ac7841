import { type Contact, listEmails, listPhones } from "@kithline/domain/contacts/contact";
import { buildContactMethods } from "@kithline/domain/contacts/contact-methods";
import { newContactSchema } from "@kithline/domain/contacts/routes";
import { cardInputShape } from "@kithline/domain/profile/card";
import type { SocialLink } from "@kithline/domain/profile/social-links";
import * as z from "zod";

export interface ContactFormValues {
  name: string;
  title: string;
  company: string;
  phones: string[];
  emails: string[];
  socialLinks: SocialLink[];
  place: string;
  connectedAt: string;
  introducedById: string | null;
  notes: string;
}

/** The route's rules, with phones and emails as lists whose blank rows are dropped. */
export const contactFormSchema = newContactSchema
  .extend({ phones: z.array(cardInputShape.phone), emails: z.array(cardInputShape.email) })
  .transform(({ phones, emails, ...fields }) => ({
    ...fields,
    ...buildContactMethods(
      phones.filter((phone) => phone !== null),
      emails.filter((email) => email !== null),
    ),
  }));

export function buildFormValues(
  contact: Partial<Contact> & Pick<Contact, "connectedAt">,
): ContactFormValues {
  const [phone = "", ...otherPhones] = listPhones(contact);
  const [email = "", ...otherEmails] = listEmails(contact);
  return {
    name: contact.name ?? "",
    title: contact.title ?? "",
    company: contact.company ?? "",
    phones: [phone, ...otherPhones],
    emails: [email, ...otherEmails],
    socialLinks: contact.socialLinks ?? [],
    place: contact.place ?? "",
    connectedAt: contact.connectedAt,
    introducedById: contact.introducedById ?? null,
    notes: contact.notes ?? "",
  };
}
