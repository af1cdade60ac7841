import * as z from "zod";
import { LIMITS } from "../limits";
import { deduplicateBy } from "../objects";
import { createTextSchema } from "../validation";

export const SOCIAL_LINK_TYPES = [
  "linkedin",
  "x",
  "instagram",
  "facebook",
  "website",
  "other",
] as const;

export const socialLinkSchema = z.object({ type: z.enum(SOCIAL_LINK_TYPES), url: z.string() });

export type SocialLink = z.output<typeof socialLinkSchema>;
export type SocialLinkType = SocialLink["type"];

export const SOCIAL_LINK_LABELS: Record<SocialLinkType, string> = {
  linkedin: "LinkedIn",
  x: "X",
  instagram: "Instagram",
  facebook: "Facebook",
  website: "Website",
  other: "Other",
};

const LINK_TYPES_BY_DOMAIN = new Map<string, SocialLinkType>([
  ["linkedin.com", "linkedin"],
  ["x.com", "x"],
  ["twitter.com", "x"],
  ["instagram.com", "instagram"],
  ["facebook.com", "facebook"],
  ["fb.com", "facebook"],
]);

// A colon followed by a digit is a port, not a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const HTTPS_URL_PATTERN =
  /^https:\/\/((?:[^\s/?#@:.\\<>"]+\.)+[^\s/?#@:.\\<>"]{2,})(?::\d+)?([/?#]\S*)?$/i;

/** Adds `https://` to an address typed without a scheme. */
export function completeUrl(text: string): string {
  return SCHEME_PATTERN.test(text) ? text.replace(/^https:/i, "https:") : `https://${text}`;
}

export function detectLinkType(url: string): SocialLinkType {
  const hostname = HTTPS_URL_PATTERN.exec(url)?.[1]?.toLowerCase() ?? "";
  return LINK_TYPES_BY_DOMAIN.get(hostname.split(".").slice(-2).join(".")) ?? "website";
}

/** Removes the scheme, `www.` and a trailing slash. */
export function shortenUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, "").replace(/\/$/, "");
}

export function deduplicateLinks(links: readonly SocialLink[]): SocialLink[] {
  return deduplicateBy(links, (link) => shortenUrl(link.url).toLowerCase());
}

export const socialLinkInputSchema = z
  .object({
    type: z.enum(SOCIAL_LINK_TYPES).optional(),
    // Completed first, so that the parsed link is within the limit and parses again.
    url: createTextSchema("A link", LIMITS.urlLength, z.string().trim().overwrite(completeUrl))
      .refine((url) => url.startsWith("https:"), { error: "Links must use https.", abort: true })
      .refine((url) => HTTPS_URL_PATTERN.test(url), "Enter a link like linkedin.com/in/you."),
  })
  .transform(({ type, url }): SocialLink => ({ type: type ?? detectLinkType(url), url }));

export const socialLinksInputSchema = z
  .array(socialLinkInputSchema)
  .max(LIMITS.valuesPerField, `Add at most ${LIMITS.valuesPerField} links.`);
