import type { AppFeature } from "core/features/feature";
import { broadcastFeature } from "features/broadcast/feature";
import { chatFeature } from "features/chat/feature";
import { circlesFeature } from "features/circles/feature";
import { contactDetailFeature } from "features/contact-detail/feature";
import { contactsFeature } from "features/contacts/feature";
import { doorFeature } from "features/door/feature";
import { eventsFeature } from "features/events/feature";
import { exchangeFeature } from "features/exchange/feature";
import { goalsFeature } from "features/goals/feature";
import { historyFeature } from "features/history/feature";
import { homeFeature } from "features/home/feature";
import { profileFeature } from "features/profile/feature";
import { remindersFeature } from "features/reminders/feature";
import { safetyFeature } from "features/safety/feature";
import { settingsFeature } from "features/settings/feature";
import { syncFeature } from "features/sync/feature";
import { timelineFeature } from "features/timeline/feature";
import { toastsFeature } from "features/toasts/feature";
import { transferFeature } from "features/transfer/feature";

/** The order is that of the tabs, and of the content in each slot. */
export const appFeatures: readonly AppFeature[] = [
  homeFeature,
  exchangeFeature,
  contactsFeature,
  timelineFeature,
  contactDetailFeature,
  remindersFeature,
  goalsFeature,
  historyFeature,
  circlesFeature,
  chatFeature,
  broadcastFeature,
  eventsFeature,
  doorFeature,
  profileFeature,
  settingsFeature,
  safetyFeature,
  transferFeature,
  syncFeature,
  toastsFeature,
];

export const appTabs = appFeatures.flatMap((feature) => feature.tab ?? []);
export const appPages = appFeatures.flatMap((feature) => Object.entries(feature.pages ?? {}));
