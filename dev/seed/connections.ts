import { exchangeRoutes } from "@kithline/domain/exchange/routes";
import { createId } from "@kithline/domain/ids";
import { getInstantDaysAgo, type SeedStep } from "./seed-step";

const MEETINGS = [
  { pair: ["ana", "tomas"], daysAgo: 300, place: "Founders Summit" },
  { pair: ["ana", "ivy"], daysAgo: 120, place: "Builders Breakfast" },
  { pair: ["ana", "omar"], daysAgo: 4, place: "Harbour Mixer" },
  { pair: ["ivy", "omar"], daysAgo: 4, place: "Harbour Mixer" },
  { pair: ["tomas", "priya"], daysAgo: 45, place: "Data Council" },
] as const;

export const seedConnections: SeedStep = async (members) => {
  for (const { pair, daysAgo, place } of MEETINGS) {
    for (const [scanner, scanned] of [pair, [pair[1], pair[0]] as const]) {
      await members[scanner].api.call(exchangeRoutes.saveScan, {
        id: createId(),
        shareToken: members[scanned].user.shareToken,
        at: getInstantDaysAgo(daysAgo, 19),
        place,
      });
    }
  }
};
