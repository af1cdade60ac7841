import type { ServerFeature } from "../feature";
import { syncFeature } from "../sync/feature";
import { accountFeature } from "./accounts/feature";
import { contactFeature } from "./contacts/feature";
import { exchangeFeature } from "./exchange/feature";
import { mediaFeature } from "./media/feature";
import { profileFeature } from "./profile/feature";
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
];
