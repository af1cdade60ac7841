import { expect, test } from "vitest";
import { buildOfflineCard } from "./offline-card";
import { classifyScannedText } from "./scanned-text";

const SHARE_TOKEN = "PQM3V8ZKT1XWC7PYD";
const WEB_LINK = `https://kithline.example/p/${SHARE_TOKEN}`;

test.each([
  `app://p/${SHARE_TOKEN}`,
  `kithline://p/${SHARE_TOKEN}`,
  `${WEB_LINK}?sent#reply`,
  `https://kithline.example/app/p/${SHARE_TOKEN}`,
  "p-qm3v-8zkt lxwc-7pyd",
])("%s is a profile code", (text) => {
  expect(classifyScannedText(text)).toEqual({ type: "code", kind: "profile", code: SHARE_TOKEN });
});

test.each([WEB_LINK, `http://localhost:3000/p/${SHARE_TOKEN}`])(
  "an offline card that links to %s yields its share token, and its details without the link",
  (webLink) => {
    const card = { id: "member", name: "Zoë 山田", company: "Ōta; Sons", phone: "+44 7700 900123" };

    expect(classifyScannedText(buildOfflineCard(card, webLink))).toMatchObject({
      type: "offlineCard",
      shareToken: SHARE_TOKEN,
      draft: {
        name: card.name,
        company: card.company,
        phone: card.phone,
        socialLinks: [],
        notes: "",
      },
    });
  },
);

test("an offline card leaves out the bio and links", () => {
  const socialLinks = [{ type: "website" as const, url: "https://blog.example" }];
  const card = { id: "member", name: "Ana", bio: "A long story", socialLinks };

  expect(buildOfflineCard(card, WEB_LINK)).not.toMatch(/long story|blog\.example/);
});

test("another app's profile link is a foreign card", () => {
  expect(classifyScannedText("https://www.linkedin.com/in/ana").type).toBe("foreignCard");
});
