import { expect, test } from "vitest";
import { buildTestContact } from "../../test/support/contact-records";
import { followCard, linkToCard } from "./linking";

const card = { id: "member", name: "Ben Adler", title: "Partner", phone: "555 0100" };

test("a field that the member stops sharing keeps its saved value", () => {
  const contact = followCard(buildTestContact(), card);
  expect(followCard(contact, { id: "member", name: "Ben Adler", phone: null })).toMatchObject({
    title: "Partner",
    phone: "555 0100",
  });
});

test("linking keeps the owner's values and adds the card's", () => {
  expect(linkToCard(buildTestContact({ name: "Ben", phone: "555 0199" }), card)).toMatchObject({
    linkedUserId: "member",
    name: "Ben",
    title: "Partner",
    phone: "555 0199",
    otherPhones: ["555 0100"],
  });
});
