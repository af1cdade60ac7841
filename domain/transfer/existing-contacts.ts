import type { Contact } from "../contacts/contact";
import { DuplicateIndex } from "../contacts/duplicates";
import type { ContactDraft } from "../formats/contact-draft";
import { foldText } from "../text";

type Identity = Pick<ContactDraft, "name" | "company"> & Partial<ContactDraft>;

function buildIdentityKey({ name, company, phone, email, socialLinks = [] }: Identity): string {
  return foldText([name, company, phone, email, ...socialLinks.map((link) => link.url)].join("\n"));
}

/** Finds the contact that an imported person already is, or may be. */
export class ExistingContacts {
  private readonly duplicateIndex: DuplicateIndex<Contact>;
  private readonly contactsByIdentity = new Map<string, Contact>();

  constructor(region: string | null) {
    this.duplicateIndex = new DuplicateIndex(region);
  }

  add(contact: Contact): void {
    this.duplicateIndex.add(contact);
    this.contactsByIdentity.set(buildIdentityKey(contact), contact);
    // A row with only a name and a company would otherwise be added again at each import.
    this.contactsByIdentity.set(
      buildIdentityKey({ name: contact.name, company: contact.company }),
      contact,
    );
  }

  findMatch(draft: ContactDraft): { person: Contact; isCertain: boolean } | undefined {
    // Matching parses phone numbers, which a first import has no need of.
    if (this.contactsByIdentity.size === 0) return undefined;
    const person = this.contactsByIdentity.get(buildIdentityKey(draft));
    return person ? { person, isCertain: true } : this.duplicateIndex.findMatches(draft)[0];
  }
}
