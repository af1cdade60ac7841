import { findContact } from "../contacts/aliases";
import { connectMember, type MemberConnection } from "../contacts/connect-member";
import { buildContact, type Contact, contactCollection } from "../contacts/contact";
import { addMissingDetails } from "../contacts/merge";
import { deriveId } from "../ids";
import { getEarlierInstant } from "../instants";
import type { Card } from "../profile/card";
import type { RecordTransaction } from "../sync/record-transaction";
import { timelineCollection } from "../timeline/entry";
import type { MeetingOptions, ScannedDetails, ScanOutcome } from "./routes";

export interface ScanResult {
  outcome: ScanOutcome;
  contactId: string | null;
}

interface Meeting extends MeetingOptions {
  /** The id of its timeline entry. */
  id: string;
  at: string;
  kind: "scan" | "meeting";
}

export function deriveContactId(meetingId: string): string {
  return deriveId(meetingId, "contact");
}

/** Adds or finds the contact for `person`, and logs the meeting on its timeline. */
export async function recordMeeting(
  records: RecordTransaction,
  meeting: Meeting,
  person: { card: Card } | { details: ScannedDetails },
): Promise<ScanResult> {
  const { id, kind, eventId, note = "", place = null } = meeting;
  const savedEntry = await records.get(timelineCollection, id);
  if (savedEntry) return { outcome: "existing", contactId: savedEntry.contactId };

  const at = getEarlierInstant(meeting.at, records.now);
  const origin = {
    id: meeting.contactId ?? deriveContactId(id),
    source: "qr",
    connectedAt: at,
    place,
    eventId,
    originEntryId: id,
  } satisfies Partial<Contact>;
  const { contact, outcome } =
    "card" in person
      ? await connectMember(records, person.card, origin)
      : await saveUnlinkedContact(records, person.details, origin);

  const { ownerId } = records;
  const contactId = contact.id;
  records.put(timelineCollection, { id, ownerId, contactId, kind, at, summary: note, place });
  return { outcome, contactId };
}

async function saveUnlinkedContact(
  records: RecordTransaction,
  details: ScannedDetails,
  origin: Pick<Contact, "id"> & Partial<Contact>,
): Promise<MemberConnection> {
  const savedContact = await findContact(records, origin.id);
  const contact = savedContact
    ? addMissingDetails({ ...savedContact, deletedAt: null }, details)
    : buildContact(records, { ...details, ...origin });
  records.put(contactCollection, contact);
  return { contact, outcome: savedContact ? "existing" : "added" };
}
