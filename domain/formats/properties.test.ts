import * as fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { buildContactMethods } from "../contacts/contact-methods";
import { newContactSchema } from "../contacts/routes";
import { DomainError } from "../errors";
import { deduplicateLinks, SOCIAL_LINK_TYPES } from "../profile/social-links";
import type { ContactDraft } from "./contact-draft";
import { readContactFile } from "./contact-file";
import { CSV_HEADER, writeCsvRow } from "./csv-writer";
import { readEntries } from "./import-source";
import { readCodeText } from "./read-code";
import { writeVCard } from "./vcard-writer";

fc.configureGlobal({ seed: 20_270_108, numRuns: 100 });

const characterArbitrary = fc.constantFrom(..."an Zéñßøжш山田محمد한😀\\;,:\"'=+-@|");
const lineArbitrary = fc
  .string({ unit: characterArbitrary, maxLength: 30 })
  .map((text) => text.trim())
  .filter(Boolean);
const paragraphArbitrary = fc
  .array(lineArbitrary, { minLength: 1 })
  .map((lines) => lines.join("\n"));
const linkArbitrary = fc.record({
  type: fc.constantFrom(...SOCIAL_LINK_TYPES),
  url: lineArbitrary.map((path) => `https://example.com/${path.replace(/ |::+/g, "")}`),
});
const draftArbitrary: fc.Arbitrary<ContactDraft> = fc
  .record({
    name: lineArbitrary,
    title: fc.option(lineArbitrary),
    company: fc.option(lineArbitrary),
    phones: fc.array(fc.nat().map((number) => `+1 (202) ${number};ext=1`)),
    emails: fc.array(fc.nat().map((number) => `zoë${number}@example.com`)),
    socialLinks: fc.array(linkArbitrary).map(deduplicateLinks),
    notes: paragraphArbitrary,
    bio: paragraphArbitrary,
    place: lineArbitrary,
    connectedAt: fc.integer({ min: 0, max: 1.7e12 }).map((time) => new Date(time).toISOString()),
  })
  .map(({ phones, emails, ...fields }) => ({ ...fields, ...buildContactMethods(phones, emails) }));

const SYNTAX_FRAGMENTS = [
  "BEGIN:VCARD\n",
  "END:VCARD\n",
  "\nFN",
  "\nN",
  "\nURL",
  "\nEMAIL",
  ";QUOTED-PRINTABLE",
  ";CHARSET=",
  "=00",
  "=C3",
  "a@b.co",
  "https://",
  ...'\r\n\0"\\,;:= é1',
];
const malformedBytesArbitrary = fc
  .tuple(
    fc.constantFrom(
      "",
      "BEGIN:VCARD\nFN:",
      "Name,Email,Link,Date\n",
      "MECARD:N:",
      "mailto:",
      "https://",
    ),
    fc.oneof(
      fc.uint8Array({ size: "medium" }),
      fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), size: "medium" }),
    ),
  )
  .map((parts) => Buffer.concat(parts.map((part) => Buffer.from(part))));

async function readDrafts(content: string | Buffer) {
  const bytes = Buffer.from(content);
  const source = await readContactFile({ byteCount: bytes.length, readBytes: async () => bytes });
  return [...readEntries(source).entries].flatMap((entry) => ("draft" in entry ? entry.draft : []));
}

test.each([
  ["vCard", "", (draft: ContactDraft) => writeVCard(draft, { includesBio: true })],
  ["CSV", CSV_HEADER, writeCsvRow],
])("a %s export reads back unchanged", (_format, header, writeContact) =>
  fc.assert(
    fc.asyncProperty(fc.array(draftArbitrary, { minLength: 1, maxLength: 3 }), async (drafts) => {
      expect(await readDrafts(header + drafts.map(writeContact).join(""))).toEqual(drafts);
    }),
  ),
);

test("the scanner reads back a written vCard", () => {
  fc.assert(
    fc.property(draftArbitrary, ({ bio, ...draft }) => {
      expect(readCodeText(writeVCard({ ...draft, bio }))).toEqual({ draft });
    }),
  );
});

test("a line break in a value can't add a vCard property", () => {
  const lineBreakArbitrary = fc.string({
    unit: fc.constantFrom(..."\r\n\v\f\u0085\u2028\u2029"),
    minLength: 1,
  });
  fc.assert(
    fc.property(lineArbitrary, lineBreakArbitrary, (start, lineBreak) => {
      const text = `${start}${lineBreak}TEL:555`;
      const card = writeVCard({
        name: text,
        company: text,
        socialLinks: [{ type: "website", url: text }],
      });
      const lines = card.trim().split(/[\r\n\v\f\u0085\u2028\u2029]+/);
      expect(lines.map((line) => line.split(":")[0])).toEqual([
        "BEGIN",
        "VERSION",
        "N",
        "FN",
        "ORG",
        "URL",
        "END",
      ]);
    }),
  );
});

test("no exported cell starts like a formula", () => {
  fc.assert(
    fc.property(draftArbitrary, (draft) => {
      const cells = Papa.parse<string[]>(writeCsvRow(draft), { delimiter: "," }).data.flat();
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    }),
  );
});

test("arbitrary bytes give valid contacts or a message", () =>
  fc.assert(
    fc.asyncProperty(malformedBytesArbitrary, async (bytes) => {
      const drafts = await readDrafts(bytes).catch((error) => {
        expect(error).toBeInstanceOf(DomainError);
        return [];
      });
      expect(drafts.filter((draft) => !newContactSchema.safeParse(draft).success)).toEqual([]);
    }),
    { numRuns: 1_000 },
  ));

test("arbitrary code text gives a valid draft or an explanation", () => {
  fc.assert(
    fc.property(malformedBytesArbitrary, (bytes) => {
      const reading = readCodeText(bytes.toString());
      if ("explanation" in reading) expect(reading.explanation).not.toBe("");
      else {
        const namedDraft = { ...reading.draft, name: reading.draft.name || "Typed" };
        expect(newContactSchema.safeParse(namedDraft).error).toBeUndefined();
      }
    }),
    { numRuns: 1_000 },
  );
});

// A quadratic reader would exceed the test's timeout on these.
test.each(["\r", "=\n", "\n x", '"', '"a\n', ",", "\\", ";", " ", "\nN:a"])(
  "a long run of %j does not hang a reader",
  async (fragment) => {
    for (const start of ["BEGIN:VCARD\nFN;QUOTED-PRINTABLE:", "Name, Email\n"]) {
      const outcome = await readDrafts(start + fragment.repeat(100_000)).catch((error) => error);
      expect(Array.isArray(outcome) || outcome instanceof DomainError).toBe(true);
    }
  },
);
