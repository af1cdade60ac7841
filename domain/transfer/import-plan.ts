import { dequal } from "dequal/lite";
import type { Contact } from "../contacts/contact";
import { DuplicateIndex } from "../contacts/duplicates";
import type { ContactDraft } from "../formats/contact-draft";
import type { YieldIfDue } from "../formats/contact-file";
import type { ReadEntry, ReadProblem } from "../formats/read-entry";
import { getOrInsert } from "../objects";
import { foldText } from "../text";
import { ExistingContacts } from "./existing-contacts";
import { mergeDrafts } from "./merge-drafts";

export interface ImportCandidate {
  location: string;
  draft: ContactDraft;
  /** For a new person, the contact with whom they share only a name, or only an email or phone. */
  similarContactName?: string;
}

export interface ImportPlan {
  newPeople: ImportCandidate[];
  existingPeople: ImportCandidate[];
  problems: ReadProblem[];
  /** How many entries repeated an earlier one and were merged into it. */
  mergedCount: number;
}

// Keeps a file with thousands of namesakes linear.
const MAX_COMPARED_NAMESAKES = 8;

function findRepeatedPerson(
  namesakes: readonly ImportCandidate[],
  draft: ContactDraft,
  region: string | null,
): ImportCandidate | undefined {
  return namesakes
    .slice(-MAX_COMPARED_NAMESAKES)
    .find(
      (earlier) =>
        dequal(earlier.draft, draft) ||
        new DuplicateIndex(region, [earlier.draft]).findMatches(draft)[0]?.isCertain,
    );
}

/** Sorts `entries` into new, already here and unreadable. `region` is the account's. */
export async function buildImportPlan(
  entries: Iterable<ReadEntry>,
  { contacts, region }: { contacts: readonly Contact[]; region: string | null },
  yieldIfDue?: YieldIfDue,
): Promise<ImportPlan> {
  const existingContacts = new ExistingContacts(region);
  for (const contact of contacts) {
    existingContacts.add(contact);
    await yieldIfDue?.();
  }

  const plan: ImportPlan = { newPeople: [], existingPeople: [], problems: [], mergedCount: 0 };
  const newPeopleByName = new Map<string, ImportCandidate[]>();
  function addPerson(location: string, draft: ContactDraft): void {
    const match = existingContacts.findMatch(draft);
    if (match?.isCertain) {
      plan.existingPeople.push({ location, draft });
      return;
    }
    const namesakes = getOrInsert(newPeopleByName, foldText(draft.name), () => []);
    const repeatedPerson = findRepeatedPerson(namesakes, draft, region);
    if (repeatedPerson) {
      repeatedPerson.draft = mergeDrafts(repeatedPerson.draft, draft);
      plan.mergedCount += 1;
    } else {
      const candidate = { location, draft, similarContactName: match?.person.name };
      namesakes.push(candidate);
      plan.newPeople.push(candidate);
    }
  }

  for (const entry of entries) {
    if ("draft" in entry) addPerson(entry.location, entry.draft);
    else plan.problems.push(entry);
    await yieldIfDue?.();
  }
  return plan;
}
