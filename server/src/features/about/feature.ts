import { aboutRoutes, PRIVACY_PAGE_PATH } from "@kithline/domain/about/routes";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import { sendPage } from "../../pages/layout";
import { renderPrivacyPage } from "./privacy-page";

export const aboutFeature: ServerFeature = {
  handlers: [
    handleRoute(aboutRoutes.getAbout, async ({ config }) => ({
      supportEmail: config.SUPPORT_EMAIL ?? null,
    })),
  ],
  async registerRawRoutes(app, { config }) {
    const page = renderPrivacyPage(config.SUPPORT_EMAIL);
    app.get(PRIVACY_PAGE_PATH, { schema: { hide: true } }, (_request, reply) =>
      sendPage(reply, page),
    );
  },
};
