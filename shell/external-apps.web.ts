import type { ExternalApps } from "core/services/app-services";

export const externalApps: ExternalApps = {
  // A browser does not reveal whether anything handled the link.
  async openUrl(url) {
    window.open(url, "_blank", "noopener,noreferrer");
    return true;
  },
  openSystemSettings: async () => false,
};
