import { dequal } from "dequal/lite";
import { type Contact, contactCollection } from "../contacts/contact";
import { combineContactMethods } from "../contacts/contact-methods";
import { LIMITS } from "../limits";
import type { SyncedRecord } from "../sync/collection";
import { timelineCollection, type TimelineEntry } from "../timeline/entry";

// A device's copy is newer than the backup, but can be older than an edit made since the restore.
// So these functions only add to the stored record, and replace nothing in it.

function addMissingLines(storedText: string, deviceText: string, maxLength: number): string {
  if (deviceText.includes(storedText)) return deviceText;
  const storedLines = new Set(["", ...storedText.split("\n").map((line) => line.trim())]);
  const missingLines = deviceText.split("\n").filter((line) => !storedLines.has(line.trim()));
  const text = [storedText, ...missingLines].join("\n");
  return text.length <= maxLength ? text : storedText;
}

export function addContactEdits(stored: Contact, deviceCopy: Partial<Contact>): Contact {
  const notes = addMissingLines(stored.notes, deviceCopy.notes ?? "", LIMITS.notesLength);
  const methods = combineContactMethods(stored, deviceCopy);
  const valueCount = Math.max(methods.otherPhones.length, methods.otherEmails.length);
  const contact = { ...stored, notes, ...(valueCount <= LIMITS.valuesPerField && methods) };
  // A value that the owner typed must not be replaced when the linked card changes.
  const typedFields = (deviceCopy.editedFields ?? []).filter(
    (field) => contact[field] !== stored[field] && !stored.editedFields.includes(field),
  );
  return { ...contact, editedFields: [...stored.editedFields, ...typedFields] };
}

export function addEntryEdits(
  stored: TimelineEntry,
  deviceCopy: Pick<TimelineEntry, "summary">,
): TimelineEntry {
  const summary = addMissingLines(stored.summary, deviceCopy.summary, LIMITS.textLength);
  return { ...stored, summary };
}

export function hasLostEdits(
  collectionName: string,
  stored: SyncedRecord,
  deviceCopy: SyncedRecord,
): boolean {
  switch (collectionName) {
    case contactCollection.name:
      return !dequal(stored, addContactEdits(stored as Contact, deviceCopy));
    case timelineCollection.name:
      return !dequal(stored, addEntryEdits(stored as TimelineEntry, deviceCopy as TimelineEntry));
    default:
      return false;
  }
}
