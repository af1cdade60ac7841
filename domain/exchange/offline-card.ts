import { writeVCard } from "../formats/vcard-writer";
import type { Card } from "../profile/card";

/** Leaves out the photo, bio and links, so that the code stays sparse enough to scan quickly. */
export function buildOfflineCard(card: Card, webLink: string): string {
  const { name, title, company, phone, email } = card;
  const socialLinks = [{ type: "website" as const, url: webLink }];
  return writeVCard({ name, title, company, phone, email, socialLinks });
}
