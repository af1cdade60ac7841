import { exchangeRoutes } from "@kithline/domain/exchange/routes";
import { createId } from "@kithline/domain/ids";
import { postDetailsForm } from "../details-form";
import { getInstantDaysAgo, type SeedStep } from "./seed-step";

export const seedExchange: SeedStep = async ({ ana, priya, tomas }, { config }) => {
  const { shareToken } = ana.user;
  await priya.api.call(exchangeRoutes.saveScan, {
    id: createId(),
    shareToken,
    at: getInstantDaysAgo(1, 18),
    place: "Research Tools Meetup",
    shareBack: true,
  });
  await ana.api.call(exchangeRoutes.saveScannedDetails, {
    id: createId(),
    at: getInstantDaysAgo(1, 18, 20),
    place: "Research Tools Meetup",
    note: "Runs a survey panel and wants to compare notes on recruiting.",
    details: {
      name: "Hanne Vestergaard",
      title: "Research Director",
      company: "Kestrel Panel",
      email: "hanne@kestrelpanel.example",
    },
  });
  const response = await postDetailsForm(config.PUBLIC_URL, tomas.user.shareToken, {
    name: "Mateo Ferreira",
    email: "mateo@almastudio.example",
    company: "Alma Studio",
    message: "We spoke after your talk. I'd love to see the pilot results.",
  });
  if (!response.ok) throw new Error(`The details form answered with status ${response.status}`);
};
