import type { DomainModule } from "../sync/module";
import { acceptSuggestion, dismissSuggestion, saveScan, saveScannedDetails } from "./commands";
import { exchangeRoutes } from "./routes";
import { removeAddedSuggestions, suggestionCollection } from "./suggestion";

export const exchangeModule: DomainModule = {
  routes: exchangeRoutes,
  collections: [suggestionCollection],
  commands: [saveScan, saveScannedDetails, acceptSuggestion, dismissSuggestion],
  triggers: [removeAddedSuggestions],
};
