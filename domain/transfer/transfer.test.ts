import { describe, expect, test } from "vitest";
import { buildContact } from "../contacts/contact";
import { buildContactDraft, type ContactDraft } from "../formats/contact-draft";
import { createId } from "../ids";
import { buildContactExport } from "./contact-export";
import { buildImportChunks, isFromImport } from "./import-chunks";
import { buildImportPlan } from "./import-plan";

type Person = Partial<ContactDraft> & { name: string };

function buildDraft(person: Person): ContactDraft {
  return { ...buildContactDraft([]), ...person };
}

function planImport(people: Person[], existingPeople: Person[] = []) {
  const owner = { ownerId: createId(), now: "2026-01-01T00:00:00.000Z" };
  const entries = people.map((person, index) => ({
    location: `Row ${index}`,
    draft: buildDraft(person),
  }));
  const contacts = existingPeople.map((person) =>
    buildContact(owner, { id: createId(), ...person }),
  );
  return buildImportPlan(entries, { contacts, region: "US" });
}

describe("the import plan", () => {
  test("finds a contact by name and phone, however they are written", async () => {
    const plan = await planImport(
      [{ name: "BRITO, Ines", phone: "(202) 555-0188" }],
      [{ name: "Inês Brito", phone: "+12025550188" }],
    );
    expect(plan.existingPeople).toHaveLength(1);
  });

  test("suggests a contact whose shared phone is written in Arabic digits", async () => {
    const plan = await planImport(
      [{ name: "Ines Brito", phone: "٢٠٢٥٥٥٠١٨٨" }],
      [{ name: "Ivy Chen", phone: "+12025550188" }],
    );
    expect(plan.newPeople).toMatchObject([{ similarContactName: "Ivy Chen" }]);
  });

  test("finds a row that has only a name and a company", async () => {
    const person = { name: "Ivy Chen", company: "Loomwork" };
    const plan = await planImport([person], [{ ...person, phone: "+12025550188" }]);
    expect(plan.existingPeople).toHaveLength(1);
  });

  test("treats a namesake as new, with a suggestion", async () => {
    const plan = await planImport(
      [{ name: "Ivy Chen", email: "a@example.com" }],
      [{ name: "Ivy Chen", email: "b@example.com" }],
    );
    expect(plan.newPeople).toMatchObject([{ similarContactName: "Ivy Chen" }]);
  });

  test("merges a person who appears twice, keeping the values of both", async () => {
    const person = { name: "Ivy Chen", email: "ivy@example.com" };
    const plan = await planImport([
      { ...person, company: "Loomwork" },
      { ...person, company: "Tidewater", phone: "555" },
    ]);
    expect(plan).toMatchObject({
      mergedCount: 1,
      newPeople: [{ draft: { company: "Loomwork", phone: "555", notes: "Company: Tidewater" } }],
    });
  });
});

describe("import chunks", () => {
  test("stay under 500 kB with long notes in a three-byte script", () => {
    const drafts = Array.from({ length: 30 }, () =>
      buildDraft({ name: "芳", notes: "字".repeat(20_000) }),
    );
    const chunks = [...buildImportChunks(createId(), drafts)];
    expect(chunks.flat()).toHaveLength(30);
    expect(
      Math.max(...chunks.map((chunk) => Buffer.byteLength(JSON.stringify(chunk)))),
    ).toBeLessThan(500_000);
  });

  test("have ids that belong to their own import only", () => {
    const importId = createId();
    const { id } = [...buildImportChunks(importId, [buildDraft({ name: "Ivy" })])].flat()[0]!;
    expect([isFromImport(id, importId), isFromImport(id, createId())]).toEqual([true, false]);
  });
});

describe("an export", () => {
  test.each(["vcard", "csv"] as const)(
    "leaves private fields out of a shared %s",
    async (format) => {
      const draft = buildDraft({
        name: "Ivy",
        notes: "secret",
        place: "secret",
        connectedAt: "1999-01-01T00:00:00.000Z",
      });
      const { content } = await buildContactExport([draft], {
        format,
        title: "Ivy",
        includesPrivateFields: false,
      });
      expect(content).toContain("Ivy");
      expect(content).not.toMatch(/secret|1999/);
    },
  );

  test("has a file name without path characters", async () => {
    const { fileName } = await buildContactExport([], {
      format: "vcard",
      title: "../Inês/王?",
      includesPrivateFields: false,
    });
    expect(fileName).toBe("Inês 王.vcf");
  });
});
