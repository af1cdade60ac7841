import type { ServerFeature } from "../feature";
import { syncFeature } from "../sync/feature";
import { aboutFeature } from "./about/feature";
import { accountFeature } from "./accounts/feature";
import { chatFeature } from "./chat/feature";
import { circleFeature } from "./circles/feature";
import { contactFeature } from "./contacts/feature";
import { doorFeature } from "./door/feature";
import { eventFeature } from "./events/feature";
import { exchangeFeature } from "./exchange/feature";
import { goalFeature } from "./goals/feature";
import { mediaFeature } from "./media/feature";
import { profileFeature } from "./profile/feature";
import { recoveryFeature } from "./recovery/feature";
import { reminderFeature } from "./reminders/feature";
import { safetyFeature } from "./safety/feature";
import { timelineFeature } from "./timeline/feature";
import { transferFeature } from "./transfer/feature";

export const serverFeatures: readonly ServerFeature[] = [
  syncFeature,
  accountFeature,
  profileFeature,
  mediaFeature,
  contactFeature,
  timelineFeature,
  exchangeFeature,
  transferFeature,
  circleFeature,
  chatFeature,
  safetyFeature,
  eventFeature,
  doorFeature,
  reminderFeature,
  goalFeature,
  aboutFeature,
  recoveryFeature,
];
