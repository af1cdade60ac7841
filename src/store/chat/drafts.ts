import { type Preference, preferenceChanged } from "store/preferences/slice";
import { buildKeyPrefix, parseJsonOrNull } from "store/sync/storage-format";
import type { AppThunk, RootState } from "store/types";

const PREFERENCE_PREFIX = "chatDraft/";

type DraftEntry = [preferenceKey: string, text: unknown];

export function getDraftPreference(memberId: string): Preference<string> {
  return { key: PREFERENCE_PREFIX + memberId, defaultValue: "" };
}

export function selectDraftEntries({ preferences }: RootState): DraftEntry[] {
  return Object.entries(preferences).filter(
    ([key, text]) => key.startsWith(PREFERENCE_PREFIX) && text,
  );
}

function buildBackupKey(userId: string): string {
  return `${buildKeyPrefix(userId, "drafts")}chat`;
}

/** Copies the drafts out of the preferences, which end with the session. */
export function backUpDrafts(userId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const entries = selectDraftEntries(getState());
    if (entries.length === 0) return;
    await services.storage.setMany([[buildBackupKey(userId), JSON.stringify(entries)]]);
  };
}

export function deleteDraftBackup(userId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    services.storage.removeMany([buildBackupKey(userId)]);
}

export function restoreDrafts(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const [backup = null] = await services.storage.getMany([buildBackupKey(userId)]);
    const entries = parseJsonOrNull(backup) as DraftEntry[] | null;
    if (!entries) return;
    for (const [key, value] of entries) dispatch(preferenceChanged({ key, value }));
    await dispatch(deleteDraftBackup(userId));
  };
}
