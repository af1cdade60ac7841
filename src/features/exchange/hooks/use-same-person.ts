import type { Contact } from "@kithline/domain/contacts/contact";
import type { DuplicateMatch, MatchablePerson } from "@kithline/domain/contacts/duplicates";
import { useState } from "react";
import { useDuplicateMatches } from "features/contacts";

export interface SamePersonChoice {
  match: DuplicateMatch<Contact> | undefined;
  /** `undefined` until the member answers, which adds a separate contact. */
  isSamePerson: boolean | undefined;
  setIsSamePerson: (isSamePerson: boolean) => void;
  confirmedContactId: string | undefined;
}

/** Finds the contact who may be `candidate`, other than the one that `meetingId` itself adds. */
export function useSamePerson(
  candidate: MatchablePerson | null,
  meetingId: string,
  { isCertainMatchPreselected = false } = {},
): SamePersonChoice {
  const [answersByContactId, setAnswersByContactId] = useState<Record<string, boolean>>({});
  const match = useDuplicateMatches(candidate).find(
    ({ person }) => person.originEntryId !== meetingId,
  );
  const contactId = match?.person.id ?? "";
  const defaultAnswer = isCertainMatchPreselected && match?.isCertain ? true : undefined;
  const isSamePerson = answersByContactId[contactId] ?? defaultAnswer;
  return {
    match,
    isSamePerson,
    setIsSamePerson: (answer) =>
      setAnswersByContactId({ ...answersByContactId, [contactId]: answer }),
    confirmedContactId: isSamePerson ? contactId : undefined,
  };
}
