import type { AppFeature } from "core/features/feature";
import { contactDetailFeature } from "features/contact-detail/feature";
import { contactsFeature } from "features/contacts/feature";
import { exchangeFeature } from "features/exchange/feature";
import { historyFeature } from "features/history/feature";
import { homeFeature } from "features/home/feature";
import { profileFeature } from "features/profile/feature";
import { settingsFeature } from "features/settings/feature";
import { syncFeature } from "features/sync/feature";
import { timelineFeature } from "features/timeline/feature";
import { transferFeature } from "features/transfer/feature";

/** The order is that of the tabs, and of the content in each slot. */
export const appFeatures: readonly AppFeature[] = [
  homeFeature,
  exchangeFeature,
  contactsFeature,
  profileFeature,
  settingsFeature,
  syncFeature,
  timelineFeature,
  contactDetailFeature,
  historyFeature,
  transferFeature,
];

export const appTabs = appFeatures.flatMap((feature) => feature.tab ?? []);
export const appPages = appFeatures.flatMap((feature) => Object.entries(feature.pages ?? {}));
