import { acceptSuggestion } from "@kithline/domain/exchange/commands";
import { deriveContactId } from "@kithline/domain/exchange/meeting";
import type { Suggestion } from "@kithline/domain/exchange/suggestion";
import { buildCommandCall } from "store/sync/command-call";
import { type MeetingForm, useMeetingForm } from "./use-meeting-form";
import { type SamePersonChoice, useSamePerson } from "./use-same-person";
import { useSavedToast } from "./use-saved-toast";

interface SuggestionForm {
  meeting: MeetingForm;
  samePerson: SamePersonChoice;
  addContact: () => Promise<void>;
}

export function useSuggestionForm({ id, memberId, details, metAt }: Suggestion): SuggestionForm {
  const showSavedToast = useSavedToast();
  const meeting = useMeetingForm(metAt);
  const samePerson = useSamePerson({ ...details, linkedUserId: memberId }, id);

  async function addContact(): Promise<void> {
    const contactId = samePerson.confirmedContactId ?? deriveContactId(id);
    const result = await meeting.submit(contactId, (options) =>
      buildCommandCall(acceptSuggestion, { id, ...options }),
    );
    showSavedToast(result, details.name);
  }

  return { meeting, samePerson, addContact };
}
