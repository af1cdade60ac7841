import type { SocialLinkType } from "../profile/social-links";

export const FIELD_LABELS = {
  name: "Full name",
  givenName: "First name",
  middleName: "Middle name",
  familyName: "Last name",
  title: "Job title",
  company: "Company",
  email: "Email",
  phone: "Phone",
  link: "Link",
  connectedAt: "Connected on",
  place: "Where we met",
  bio: "Bio",
  notes: "Notes",
} as const;

export type ContactField = keyof typeof FIELD_LABELS;

/** One unvalidated value from a file, a code or the address book. Every reader produces these. */
export type FieldValue =
  | { field: ContactField; text: string; linkType?: SocialLinkType }
  | { field: "other"; label: string; text: string };
