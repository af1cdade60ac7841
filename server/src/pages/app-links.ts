import { existsSync } from "node:fs";
import { buildLaunchLink, buildWebLink } from "@kithline/domain/codes/codes";
import { WEB_APP_PATH } from "../http/web-app";
import { WEB_APP_DIRECTORY } from "../paths";
import { compileTemplate } from "./template";

const hasWebApp = existsSync(WEB_APP_DIRECTORY);

const renderLinks = compileTemplate<{ launchUrl: string; webAppUrl: string | null }>(`
<a class="button" href="<%= it.launchUrl %>">Open in Kithline</a>
<% if (it.webAppUrl) { %>
<a class="link" href="<%= it.webAppUrl %>">Use Kithline in this browser</a>
<% } %>`);

/** Renders the links that open `code` in the phone app and in the web app. */
export function renderAppLinks(code: string): string {
  return renderLinks({
    launchUrl: buildLaunchLink(code),
    webAppUrl: hasWebApp ? buildWebLink(WEB_APP_PATH, code) : null,
  });
}
