import { completeUrl, detectLinkType } from "../profile/social-links";
import { upgradeSocialUrl } from "./contact-draft";
import type { FieldValue } from "./field-value";

// wa.me/qr/<token> and wa.me/message/<token> hold no number, and stay links.
const WHATSAPP_NUMBER =
  /^https?:\/\/(?:(?:www\.)?wa\.me\/|(?:\w+\.)?whatsapp\.com\/send\/?\?(?:[^#]*&)?phone=)(?:\+|%2B)?(\d{7,15})(?:[/?&#]|$)/i;
const LINKEDIN_SLUG = /^https:\/\/(?:\w+\.)?linkedin\.com\/in\/([^/?#]+)/i;

function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** "ada-okafor-4b21a9" gives "Ada Okafor". A one-word slug is a handle, not a name. */
function deriveLinkedInName(url: string): string {
  const slug = decodePercentEscapes(LINKEDIN_SLUG.exec(url)?.[1] ?? "");
  const words = slug.split("-").filter((word) => word && !/\d/.test(word));
  if (words.length < 2) return "";
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(" ");
}

/** On a social network the query only tracks the share, except in Facebook's profile.php. */
function removeTrackingQuery(url: string): string {
  const keepsQuery = detectLinkType(url) === "website" || url.includes("profile.php?");
  return keepsQuery ? url : url.replace(/[?#].*$/, "");
}

export function isWebAddress(text: string): boolean {
  if (/\s/.test(text)) return false;
  return /^(https?:\/\/|www\.)./i.test(text) || detectLinkType(completeUrl(text)) !== "website";
}

export function readWebAddress(text: string): FieldValue[] {
  const url = upgradeSocialUrl(completeUrl(text));
  const whatsAppNumber = WHATSAPP_NUMBER.exec(url)?.[1];
  if (whatsAppNumber) return [{ field: "phone", text: `+${whatsAppNumber}` }];
  return [
    { field: "name", text: deriveLinkedInName(url) },
    { field: "link", text: removeTrackingQuery(url) },
  ];
}

export function readMailto(body: string): FieldValue[] {
  const [recipients = ""] = body.split("?");
  return decodePercentEscapes(recipients)
    .split(",")
    .map((text) => ({ field: "email", text }));
}

export function readTel(body: string): FieldValue[] {
  return [{ field: "phone", text: decodePercentEscapes(body).replace(/^\/\//, "") }];
}
