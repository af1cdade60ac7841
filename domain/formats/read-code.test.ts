import { expect, test } from "vitest";
import { readCodeText } from "./read-code";

test.each([
  [
    "BEGIN:VCARD\nFN;CHARSET=ISO-8859-1:Inês\nTEL:tel:+351210000000\nEND:VCARD",
    { name: "Inês", phone: "+351210000000" },
  ],
  [
    "MECARD:N:Chen,Ivy;ORG:Loom\\; Co;BDAY:19900101;;",
    { name: "Ivy Chen", company: "Loom; Co", notes: "Birthday: 19900101" },
  ],
  ["MECARD:N:佐藤,花子;;", { name: "佐藤 花子" }],
  [
    "BIZCARD:N:Ben;X:Adler;T:Partner;E:ben@example.com;;",
    { name: "Ben Adler", title: "Partner", email: "ben@example.com" },
  ],
  [
    "http://www.linkedin.com/in/ivy-chen-4b21a9?utm_source=qr",
    {
      name: "Ivy Chen",
      socialLinks: [{ type: "linkedin", url: "https://www.linkedin.com/in/ivy-chen-4b21a9" }],
    },
  ],
  [
    "https://cards.example.com/u?id=7",
    { name: "", socialLinks: [{ url: "https://cards.example.com/u?id=7" }] },
  ],
  ["https://api.whatsapp.com/send?phone=12025550188&text=Hi", { phone: "+12025550188" }],
  [
    "https://wa.me/qr/1234567ABC",
    { phone: null, socialLinks: [{ url: "https://wa.me/qr/1234567ABC" }] },
  ],
  ["MAILTO:ivy%2Bwork@example.com?subject=Hi", { email: "ivy+work@example.com" }],
  ["tel:+1-202-555-0188", { phone: "+1-202-555-0188" }],
])("reads %s", (text, expectedDraft) => {
  expect(readCodeText(text)).toMatchObject({ draft: expectedDraft });
});

test.each([
  ["WIFI:S:Hall;;", "Wi-Fi"],
  ["BEGIN:VEVENT\nEND:VEVENT", "calendar event"],
  ["BEGIN:VCARD\nEND:VCARD", "empty or damaged"],
  ["javascript:alert(1)", "doesn't hold a contact"],
  ["", "doesn't hold a contact"],
])("explains %j", (text, expectedText) => {
  expect(readCodeText(text)).toEqual({ explanation: expect.stringContaining(expectedText) });
});
