import type { RouteInput } from "@kithline/domain/api/route";
import type { profileRoutes } from "@kithline/domain/profile/routes";

export type ProfileInput = RouteInput<typeof profileRoutes.updateProfile>;

/** Invented members. Each signs in with the address on their card. */
export const TEST_ACCOUNTS = {
  ana: {
    name: "Ana Reyes",
    email: "ana@fieldnote.example",
    title: "Head of Partnerships",
    company: "Fieldnote",
    bio: "I connect research teams with the people who build their tools.",
    socialLinks: [{ url: "fieldnote.example/ana" }, { url: "notes.fieldnote.example" }],
  },
  tomas: {
    name: "Tomas Lindqvist",
    email: "tomas@northbeam.example",
    title: "VP Product",
    company: "Northbeam",
    phone: "+44 7700 900142",
    socialLinks: [{ url: "northbeam.example/tomas" }],
  },
  ivy: {
    name: "Ivy Chen",
    email: "ivy@loomwork.example",
    title: "Founder",
    company: "Loomwork",
    phone: "+1 202 555 0117",
  },
  omar: {
    name: "Omar Haddad",
    email: "omar@tidewater.example",
    title: "Principal",
    company: "Tidewater Capital",
  },
  priya: {
    name: "Priya Nair",
    email: "priya@quarrylabs.example",
    title: "Data Lead",
    company: "Quarry Labs",
  },
  // Nobody has Lena as a contact, so there is always a new card to scan.
  lena: {
    name: "Lena Okafor",
    email: "lena@brightpath.example",
    title: "CTO",
    company: "Brightpath",
    phone: "+1 202 555 0164",
  },
} satisfies Record<string, ProfileInput>;

export type TestAccountName = keyof typeof TEST_ACCOUNTS;
