import {
  acceptSuggestion,
  dismissSuggestion,
  saveScannedDetails,
} from "@kithline/domain/exchange/commands";
import type { ServerFeature } from "../../feature";
import { limitCodeMisses } from "../../security/code-lookup-limits";
import { handleCommand } from "../../sync/command-handler";
import { registerAssociationFiles } from "./association-files";
import { registerCardPage } from "./card-page-routes";
import { respondWithContact, scanHandler } from "./scans";
import { markSentSuggestionsChanged, suggestionRepository } from "./suggestion-repository";

export const exchangeFeature: ServerFeature = {
  repositories: [suggestionRepository],
  handlers: [
    limitCodeMisses(scanHandler),
    handleCommand(saveScannedDetails, { respond: respondWithContact }),
    handleCommand(acceptSuggestion, { respond: respondWithContact }),
    handleCommand(dismissSuggestion),
  ],
  markCardCopiesChanged: markSentSuggestionsChanged,
  beforeAccountDeletion: markSentSuggestionsChanged,
  async registerRawRoutes(app, context) {
    registerAssociationFiles(app, context.config);
    await registerCardPage(app, context);
  },
};
