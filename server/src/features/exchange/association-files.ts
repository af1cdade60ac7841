import { CODE_PATH_PREFIXES } from "@kithline/domain/codes/codes";
import type { FastifyInstance } from "fastify";
import type { Config } from "../../config";

const ROUTE_OPTIONS = { schema: { hide: true } };

/** Lets iOS and Android open this server's code links in the app, once its signer is configured. */
export function registerAssociationFiles(app: FastifyInstance, config: Config): void {
  if (config.APPLE_TEAM_ID) {
    const appIDs = [`${config.APPLE_TEAM_ID}.${config.APPLE_CLIENT_ID}`];
    const components = CODE_PATH_PREFIXES.map((prefix) => ({ "/": `${prefix}*` }));
    app.get("/.well-known/apple-app-site-association", ROUTE_OPTIONS, () => ({
      applinks: { details: [{ appIDs, components }] },
    }));
  }
  if (config.ANDROID_CERT_FINGERPRINTS) {
    const target = {
      namespace: "android_app",
      package_name: config.ANDROID_PACKAGE,
      sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
    };
    app.get("/.well-known/assetlinks.json", ROUTE_OPTIONS, () => [
      { relation: ["delegate_permission/common.handle_all_urls"], target },
    ]);
  }
}
