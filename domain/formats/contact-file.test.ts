import { describe, expect, test, vi } from "vitest";
import { LIMITS } from "../limits";
import { hasTruncatedNotes } from "./contact-draft";
import { readContactFile } from "./contact-file";
import type { DateOrder } from "./date-text";
import { readEntries } from "./import-source";

async function readFile(content: string | Buffer, dateOrder?: DateOrder) {
  const bytes = Buffer.from(content);
  const source = await readContactFile({ byteCount: bytes.length, readBytes: async () => bytes });
  const { entries, ambiguousDate } = readEntries(source, dateOrder);
  const entryList = [...entries];
  return {
    drafts: entryList.flatMap((entry) => ("draft" in entry ? entry.draft : [])),
    problems: entryList.filter((entry) => "reason" in entry),
    ambiguousDate,
  };
}

async function readFirstDraft(content: string | Buffer) {
  return (await readFile(content)).drafts[0]!;
}

function buildVCard(...lines: string[]) {
  return ["BEGIN:VCARD", ...lines, "END:VCARD", ""].join("\r\n");
}

function getLocalNoon(year: number, month: number, day: number) {
  return new Date(year, month - 1, day, 12).toISOString();
}

describe("a sheet", () => {
  const SHEET = "Name,Email,Connected On\nInês Brito,ines@example.com,2024-03-27\n王 芳,,\n";

  test.each<[string, string | Buffer]>([
    ["commas", SHEET],
    ["semicolons", SHEET.replaceAll(",", ";")],
    ["tabs", SHEET.replaceAll(",", "\t")],
    ["padded quotes", SHEET.replaceAll(",", ", ").replace("ines@example.com", '"$&"')],
    ["upper-case headings", SHEET.replace(/.*/, (header) => header.toUpperCase())],
    ["CRLF", SHEET.replaceAll("\n", "\r\n")],
    ["CR", SHEET.replaceAll("\n", "\r")],
    ["a byte-order mark", `\ufeff${SHEET}`],
    ["UTF-16", Buffer.from(`\ufeff${SHEET}`, "utf16le")],
    ["empty rows", SHEET.replaceAll("\n", "\n,,\n\n")],
    ["ruled rows", SHEET.replaceAll("\n", "\n---,---\n")],
    ["no-break spaces", SHEET.replaceAll(" ", "\u00a0")],
    ["a title", `Leads, spring\n\n${SHEET}`],
    ["a repeated header", `${SHEET}Name,Email,Connected On`],
  ])("reads the same with %s", async (_form, content) => {
    expect(await readFile(content)).toMatchObject({
      drafts: [
        {
          name: "Inês Brito",
          email: "ines@example.com",
          connectedAt: getLocalNoon(2024, 3, 27),
          notes: "",
        },
        { name: "王 芳", email: null },
      ],
      problems: [],
    });
  });

  test.each([
    "27 Mar 2024",
    "27-MAR-24",
    "Wednesday, March 27th, 2024",
    "27. März 2024",
    "27.03.2024",
    "3/27/24",
    "2024/3/27",
    "20240327",
    "45378",
    "3/27/2024 12:00 PM",
    "2024-03-27T12:00:00",
  ])("reads the date %s", async (dateText) => {
    const draft = await readFirstDraft(`Name,Connected On\nIvy,"${dateText}"`);
    expect(draft.connectedAt).toBe(getLocalNoon(2024, 3, 27));
  });

  test("reports a date that can be read two ways", async () => {
    expect((await readFile("Name,Date\nIvy,03/04/2024")).ambiguousDate).toBe("03/04/2024");
  });

  test("takes the date order from the column's other dates", async () => {
    const { drafts, ambiguousDate } = await readFile("Name,Date\nIvy,03/04/2024\nBen,12/25/2024");
    expect([drafts[0]?.connectedAt, ambiguousDate]).toEqual([getLocalNoon(2024, 3, 4), undefined]);
  });

  test("keeps unknown and invalid values in the notes", async () => {
    const draft = await readFirstDraft(
      "Name,Email,Phone,Date,Stand\nIvy,ivy at work,4.477E+11,31/02/2024,B4",
    );
    expect(draft).toMatchObject({
      email: null,
      phone: null,
      notes: "Email: ivy at work\nPhone: 4.477E+11\nDate: 31/02/2024\nStand: B4",
    });
  });

  test("names a nameless row after its company, email or phone", async () => {
    const { drafts } = await readFile(
      "Name,Company,Email,Phone\n,Acme,a@example.com,1\n,,b@example.com,2\n,,,345",
    );
    expect(drafts.map((draft) => draft.name)).toEqual(["Acme", "b@example.com", "345"]);
  });

  test("reads Name beside Surname as the first name", async () => {
    expect((await readFirstDraft("Surname,Name\nChen,Ivy")).name).toBe("Ivy Chen");
  });

  test("reads Title beside Job Title as the honorific", async () => {
    expect(await readFirstDraft("Name,Title,Job Title\nIvy,Dr.,Chemist")).toMatchObject({
      title: "Chemist",
      notes: "Title: Dr.",
    });
  });

  test("makes the lowest-numbered column the primary value", async () => {
    expect(await readFirstDraft("Name,Phone 2,Phone 1\nIvy,222,111")).toMatchObject({
      phone: "111",
      otherPhones: ["222"],
    });
  });

  test("loses only the row that has a stray quotation mark", async () => {
    expect(await readFile('Name,Company\nIvy,"Loom\nBen,"Tide, Inc."\nLuis,Guild')).toMatchObject({
      drafts: [{ name: "Ben", company: "Tide, Inc." }, { name: "Luis" }],
      problems: [{ location: "Row 2", reason: expect.stringContaining("quotation mark") }],
    });
  });

  test("reads multi-line cells across the parser's windows", async () => {
    const notes = Array.from(
      { length: 3_000 },
      (_unused, index) => `"${index}"\n${"x".repeat(200)}`,
    );
    const rows = notes.map((text) => `Ivy,"${text.replaceAll('"', '""')}"`);
    const { drafts } = await readFile(["Name,Notes", ...rows].join("\n"));
    expect(drafts.map((draft) => draft.notes)).toEqual(notes);
  });

  test("keeps the whole of an overlong name in the notes", async () => {
    const name = `a${"😀".repeat(50)}`;
    expect(await readFirstDraft(`Name\n${name}`)).toMatchObject({
      name: `a${"😀".repeat(39)}`,
      notes: `Full name: ${name}`,
    });
  });

  test("marks notes that are cut at the limit", async () => {
    const draft = await readFirstDraft(`Name,Notes\nIvy,${"x".repeat(LIMITS.notesLength + 1)}`);
    expect([draft.notes.length, hasTruncatedNotes(draft)]).toEqual([LIMITS.notesLength, true]);
  });
});

describe("a vCard file", () => {
  test.each<[string, string | Buffer]>([
    [
      "quoted-printable with a soft break",
      buildVCard("FN;ENCODING=QUOTED-PRINTABLE:In=C3=", "=AAs Brito"),
    ],
    [
      "spaces after a soft break",
      buildVCard("FN;ENCODING=QUOTED-PRINTABLE:In=C3=  ", "=AAs Brito"),
    ],
    ["a declared charset", Buffer.from(buildVCard("FN;CHARSET=ISO-8859-1:Inês Brito"), "latin1")],
    ["a fold inside a character", Buffer.from(buildVCard("FN:In\xc3", " \xaas Brito"), "latin1")],
    ["lower case and a group", "begin:vcard\nitem1.fn:Inês Brito\nend:vcard"],
    ["only a structured name", buildVCard("N:Brito;Inês;;;")],
    ["UTF-16", Buffer.from(`\ufeff${buildVCard("FN:Inês Brito")}`, "utf16le")],
    ["no end", "\ufeffBEGIN:VCARD\rFN:Inês Brito"],
  ])("reads a name with %s", async (_form, content) => {
    expect(await readFirstDraft(content)).toMatchObject({ name: "Inês Brito", notes: "" });
  });

  test("keeps properties that have no field in the notes, under their labels", async () => {
    const card = buildVCard(
      "FN:Mum",
      "N:;Jane",
      "ADR:;;1 Quay;Cork;;;",
      "a.X-ABDATE:2001-02-03",
      "a.X-ABLabel:_$!<Anniversary>!$_",
    );
    expect((await readFirstDraft(card)).notes).toBe(
      "Address: 1 Quay, Cork\nAnniversary: 2001-02-03\nFirst name: Jane",
    );
  });

  test("reports a card whose name can't be decoded, and reads the next", async () => {
    expect(
      await readFile(buildVCard("FN;QUOTED-PRINTABLE:In=EAs") + buildVCard("FN:Ben")),
    ).toMatchObject({
      drafts: [{ name: "Ben" }],
      problems: [{ location: "Card 1", reason: expect.stringContaining("UTF-8") }],
    });
  });
});

test.each<[string, string | Buffer, RegExp]>([
  ["a sheet in an undeclared encoding", Buffer.from("Name\nInês", "latin1"), /UTF-8 encoding/],
  [
    "a vCard in an undeclared encoding",
    Buffer.from(buildVCard("FN:Inês"), "latin1"),
    /UTF-8 encoding/,
  ],
  ["UTF-16 without a byte-order mark", Buffer.from("Name\nIvy", "utf16le"), /UTF-8 encoding/],
  ["a workbook", "PK\x03\x04", /Save the sheet as CSV/],
  ["a header alone", "Name,Email\n", /no contacts/],
  ["more rows than an account holds", `Name\n${"Ivy\n".repeat(50_001)}`, /more than 50,000/],
])("refuses %s with the cause", async (_kind, content, expectedMessage) => {
  await expect(readFile(content)).rejects.toThrow(expectedMessage);
});

test("refuses a file over the limit without reading it", async () => {
  const file = { byteCount: LIMITS.importFileBytes + 1, readBytes: vi.fn() };
  await expect(readContactFile(file)).rejects.toThrow("over 100 MB");
  expect(file.readBytes).not.toHaveBeenCalled();
});
