import type { ContactDraft } from "../formats/contact-draft";
import { createId } from "../ids";

type ImportedContact = ContactDraft & { id: string };

// A chunk is applied without yielding, and is stored in one row. A character takes at most three
// bytes in UTF-8, so a chunk stays under 500 kB, and Android's rows hold 2 MB.
const MAX_CHUNK_CONTACTS = 500;
const MAX_CHUNK_CHARACTERS = 160_000;

// The ids of one import's contacts share their middle characters, so that Undo can find them
// without a stored list of up to 50,000 ids. The other 64 bits stay random.
const SHARED_START_INDEX = 8;
const SHARED_END_INDEX = 28;

function getSharedCharacters(id: string): string {
  return id.slice(SHARED_START_INDEX, SHARED_END_INDEX);
}

function createImportedId(importId: string): string {
  const id = createId();
  return (
    id.slice(0, SHARED_START_INDEX) + getSharedCharacters(importId) + id.slice(SHARED_END_INDEX)
  );
}

export function isFromImport(contactId: string, importId: string): boolean {
  return getSharedCharacters(contactId) === getSharedCharacters(importId);
}

/** Gives each draft an id, and yields the input of one `importContacts` command at a time. */
export function* buildImportChunks(
  importId: string,
  drafts: readonly ContactDraft[],
): Generator<ImportedContact[]> {
  let chunk: ImportedContact[] = [];
  let characterCount = 0;
  for (const draft of drafts) {
    const contact = { id: createImportedId(importId), ...draft };
    const { length } = JSON.stringify(contact);
    if (chunk.length === MAX_CHUNK_CONTACTS || characterCount + length > MAX_CHUNK_CHARACTERS) {
      yield chunk;
      chunk = [];
      characterCount = 0;
    }
    chunk.push(contact);
    characterCount += length;
  }
  if (chunk.length > 0) yield chunk;
}
