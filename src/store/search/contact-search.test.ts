import { contactCollection } from "@kithline/domain/contacts/contact";
import { createId } from "@kithline/domain/ids";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { expect, test } from "vitest";
import { getTable, updateTable } from "store/records/record-tables";
import { buildTestContact } from "../../../test/support/contact-records";
import { ContactSearchIndex } from "./contact-index";
import { explainMatch } from "./match-reason";
import { createPrefixSearch } from "./prefix-search";
import { parseQuery } from "./search-text";
import { findTypoMatches } from "./typo-search";

const rene = buildTestContact({
  name: "René Østergaard",
  company: "Brightpath",
  title: "Chief Counsel",
  email: "legal@bp.example",
  otherEmails: ["weekend@home.example"],
  phone: "+44 7700 900142",
  otherPhones: ["(020) 7946 0018"],
  place: "Málaga Summit",
  notes: "Sails a catamaran.",
});
const ivy = buildTestContact({ name: "Ivy Chen" });
const entry = {
  id: createId(),
  contactId: rene.id,
  at: "2026-02-01T00:00:00.000Z",
  summary: "We had a long talk about the March pilot.",
  place: null,
};

async function createSearch(contacts = [rene, ivy], entries = [entry]) {
  const index = new ContactSearchIndex();
  const { documents } = index.getSnapshot();
  let tables = updateTable({}, timelineCollection, entries);
  async function write(collection, records, removedIds = []) {
    tables = updateTable(tables, collection, records, removedIds);
    await index.update(getTable(tables, contactCollection), getTable(tables, timelineCollection));
  }
  await write(contactCollection, contacts);
  return {
    documents,
    write,
    find: (text) => createPrefixSearch(documents, contacts)(parseQuery(text)),
    findTypos: (text, signal?) => findTypoMatches(documents, contacts, parseQuery(text), signal),
  };
}

test.each([
  ["RENE oster", undefined],
  ["oster ren", undefined],
  ["bright", "company"],
  ["counsel", "title"],
  ["legal@bp.ex", "email"],
  ["weekend", "email"],
  ["07700 900142", "phone"],
  ["+44 20 7946 0018", "phone"],
  ["0142", "phone"],
  ["malaga", "place"],
  ["catamaran", "notes"],
  ["rene pilot", "timeline"],
])("%s matches, with the reason %s", async (text, field) => {
  expect((await createSearch()).find(text)).toEqual([rene]);
  expect(explainMatch(rene, [entry], parseQuery(text))?.field).toBe(field);
});

test.each([
  [["r", "re", "rene", "rene p", "rene pilot"]],
  [["c", "che", "ch", "i"]],
  [["7", "77", "770"]],
  [["rene chen", "rene", "chen"]],
])("the queries %j give the same results in a row as alone", async (texts) => {
  const { documents, find } = await createSearch();
  const findMatches = createPrefixSearch(documents, [rene, ivy]);
  expect(texts.map((text) => findMatches(parseQuery(text)))).toEqual(texts.map(find));
});

test.each(["rightpath", "rene chen", "reneoster", "(*"])("%s matches nobody", async (text) => {
  expect((await createSearch()).find(text)).toEqual([]);
});

test.each([
  ["山田太郎", "太郎"],
  ["김민준", "민준"],
  ["Иван Петров", "петр"],
  ["ليلى حداد", "حداد"],
])("%s is found by %s", async (name, text) => {
  const contact = buildTestContact({ name });
  expect((await createSearch([contact, ivy])).find(text)).toEqual([contact]);
});

test("name matches rank above field matches, and those above timeline matches", async () => {
  const inField = buildTestContact({ title: "Pilot" });
  const inName = buildTestContact({ name: "Pilar Ruiz" });
  const search = await createSearch([rene, inField, inName]);
  expect(search.find("pil")).toEqual([inName, inField, rene]);
});

test("an excerpt starts shortly before the match and marks it", () => {
  expect(explainMatch(rene, [entry], parseQuery("pilot")).excerpt).toEqual([
    { text: "…about", isMatch: false },
    { text: "the", isMatch: false },
    { text: "March", isMatch: false },
    { text: "pilot.", isMatch: true },
  ]);
});

test("an edit rebuilds only its own document, and keeps the timeline text", async () => {
  const search = await createSearch();
  const unchangedDocument = search.documents.get(ivy.id);
  await search.write(contactCollection, [{ ...rene, company: "Northbeam" }]);

  expect(search.find("brightpath")).toEqual([]);
  expect(search.find("northbeam pilot")).toHaveLength(1);
  expect(search.documents.get(ivy.id)).toBe(unchangedDocument);
});

test("a deleted entry stops matching", async () => {
  const search = await createSearch();
  await search.write(timelineCollection, [], [entry.id]);
  expect(search.find("pilot")).toEqual([]);
});

test("an entry moved by a merge matches only its new contact", async () => {
  const search = await createSearch();
  await search.write(timelineCollection, [{ ...entry, contactId: ivy.id }]);
  expect(search.find("pilot")).toEqual([ivy]);
});

test.each([
  ["ostregaard", ["ostergaard"]],
  ["rene brihgtpath", ["rene", "brightpath"]],
])("the typo in %s is corrected", async (text, terms) => {
  const search = await createSearch();
  expect(await search.findTypos(text)).toMatchObject([{ contact: rene, query: { terms } }]);
});

test("a prefix match is not repeated as a typo match", async () => {
  expect(await (await createSearch()).findTypos("bright")).toEqual([]);
});

test("an aborted typo search returns nothing", async () => {
  expect(await (await createSearch()).findTypos("ostregaard", AbortSignal.abort())).toEqual([]);
});
