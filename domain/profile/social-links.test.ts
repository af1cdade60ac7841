import { expect, test } from "vitest";
import { deduplicateLinks, socialLinkInputSchema, socialLinksInputSchema } from "./social-links";

test.each([
  ["linkedin.com/in/x", "linkedin"],
  ["uk.LinkedIn.com/in/x", "linkedin"],
  ["twitter.com/x", "x"],
  ["www.instagram.com/x/", "instagram"],
  ["m.facebook.com/profile.php?id=1", "facebook"],
  ["linkedin.com.example.org/in/x", "website"],
  ["example.com:8443/linkedin.com", "website"],
])("%s becomes an https link of type %s", (url, type) => {
  expect(socialLinkInputSchema.parse({ url })).toEqual({ type, url: `https://${url}` });
});

test("a chosen type overrides the detected one", () => {
  expect(socialLinkInputSchema.parse({ url: "x.com/a", type: "other" }).type).toBe("other");
});

test.each(["http://example.com", "javascript:alert(1)", "mailto:a@example.com"])(
  "%s is refused for its scheme",
  (url) => {
    expect(() => socialLinkInputSchema.parse({ url })).toThrow("Links must use https.");
  },
);

test.each(["", "@ana", "my site.com", "https://linkedin.com@example.org", "https://"])(
  "%j is not a link",
  (url) => {
    expect(() => socialLinkInputSchema.parse({ url })).toThrow("Enter a link like");
  },
);

test("the added scheme counts towards a link's length", () => {
  const url = "example.com/".padEnd(2_000, "a");
  expect(() => socialLinkInputSchema.parse({ url })).toThrow("at most 2,000 characters");
});

test("spellings of one link count once", () => {
  const links = socialLinksInputSchema.parse([
    { url: "x.com/ana" },
    { url: "HTTPS://www.X.com/Ana/" },
  ]);
  expect(deduplicateLinks(links)).toHaveLength(1);
});
