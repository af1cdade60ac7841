import { buildLaunchLink, buildWebLink } from "@kithline/domain/codes/codes";
import { hasWebApp, WEB_APP_PATH } from "../http/web-app";
import { compileTemplate } from "./template";

interface LinksView {
  launchUrl: string;
  webAppUrl: string | null;
  isPrimary: boolean;
}

const renderLinks = compileTemplate<LinksView>(`
<a class="button<%= it.isPrimary ? " primary" : "" %>" href="<%= it.launchUrl %>">Open in Kithline</a>
<% if (it.webAppUrl) { %>
<a class="link" href="<%= it.webAppUrl %>">Use Kithline in this browser</a>
<% } %>`);

/** Renders the links that open `code` in the apps. `isPrimary` makes that the page's main action. */
export function renderAppLinks(code: string, { isPrimary = false } = {}): string {
  return renderLinks({
    launchUrl: buildLaunchLink(code),
    webAppUrl: hasWebApp ? buildWebLink(WEB_APP_PATH, code) : null,
    isPrimary,
  });
}
