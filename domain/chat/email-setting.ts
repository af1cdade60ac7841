import type { Collection } from "../sync/collection";

/** `id` is the owner's user id. */
export interface UnreadEmailSetting {
  id: string;
  ownerId: string;
  isEnabled: boolean;
}

/** Holds at most one record. Without one, the email is enabled. */
export const unreadEmailSettingCollection: Collection<UnreadEmailSetting, never> = {
  name: "unreadEmailSettings",
  label: "setting",
  indexes: [],
  bucketCount: 1,
};
