import { importContacts } from "@kithline/domain/transfer/commands";
import { transferRoutes } from "@kithline/domain/transfer/routes";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import { handleCommand } from "../../sync/command-handler";
import { exportAccountData } from "./account-data";

export const transferFeature: ServerFeature = {
  handlers: [
    handleCommand(importContacts),
    handleRoute(transferRoutes.exportAccountData, exportAccountData),
  ],
};
