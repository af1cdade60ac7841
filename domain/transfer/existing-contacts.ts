import type { Contact } from "../contacts/contact";
import { DuplicateIndex, listBlockingKeys } from "../contacts/duplicates";
import type { ContactDraft } from "../formats/contact-draft";
import { getOrInsert } from "../objects";
import { foldText } from "../text";

type Identity = Pick<ContactDraft, "name" | "company"> & Partial<ContactDraft>;

function buildIdentityKey({ name, company, phone, email, socialLinks = [] }: Identity): string {
  return foldText([name, company, phone, email, ...socialLinks.map((link) => link.url)].join("\n"));
}

/** Finds the contact that an imported person already is, or may be. */
export class ExistingContacts {
  private readonly duplicateIndex: DuplicateIndex<Contact>;
  private readonly contactsByIdentity = new Map<string, Contact>();
  private readonly contactsByBlockingKey = new Map<string, Contact[]>();
  private readonly indexedContacts = new Set<Contact>();

  constructor(region: string | null) {
    this.duplicateIndex = new DuplicateIndex(region);
  }

  add(contact: Contact): void {
    for (const key of listBlockingKeys(contact)) {
      getOrInsert(this.contactsByBlockingKey, key, () => []).push(contact);
    }
    this.contactsByIdentity.set(buildIdentityKey(contact), contact);
    // A row with only a name and a company would otherwise be added again at each import.
    this.contactsByIdentity.set(
      buildIdentityKey({ name: contact.name, company: contact.company }),
      contact,
    );
  }

  findMatch(draft: ContactDraft): { person: Contact; isCertain: boolean } | undefined {
    if (this.contactsByIdentity.size === 0) return undefined;
    const person = this.contactsByIdentity.get(buildIdentityKey(draft));
    if (person) return { person, isCertain: true };

    // The index parses phone numbers, so it gets only the people who may match.
    const sharedKeys = listBlockingKeys(draft).filter((key) => this.contactsByBlockingKey.has(key));
    for (const key of sharedKeys) this.indexContacts(key);
    return sharedKeys.length > 0 ? this.duplicateIndex.findMatches(draft)[0] : undefined;
  }

  private indexContacts(blockingKey: string): void {
    for (const contact of this.contactsByBlockingKey.get(blockingKey)?.splice(0) ?? []) {
      if (!this.indexedContacts.has(contact)) this.duplicateIndex.add(contact);
      this.indexedContacts.add(contact);
    }
  }
}
