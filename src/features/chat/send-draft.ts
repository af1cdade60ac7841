import type { Card } from "@kithline/domain/profile/card";
import { getDraftPreference } from "store/chat/drafts";
import { buildSendCall } from "store/chat/send-call";
import { preferenceChanged, selectPreference } from "store/preferences/slice";
import { submitCommands } from "store/sync/thunks";
import type { AppThunk } from "store/types";

/** Clears the draft first, so that a double tap sends once and typing can go on meanwhile. */
export function sendDraft(senderId: string, recipient: Card): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const preference = getDraftPreference(recipient.id);
    const { key } = preference;
    const text = selectPreference(getState(), preference);
    if (text.trim() === "") return;

    dispatch(preferenceChanged({ key, value: undefined }));
    try {
      await dispatch(submitCommands([buildSendCall(senderId, recipient, { text })]));
    } catch (error) {
      dispatch(preferenceChanged({ key, value: text + selectPreference(getState(), preference) }));
      throw error;
    }
  };
}
