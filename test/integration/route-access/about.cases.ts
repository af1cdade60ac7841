import { aboutRoutes, PRIVACY_PAGE_PATH } from "@kithline/domain/about/routes";
import { defineRouteCase } from "./route-case";

export const cases = [
  defineRouteCase(aboutRoutes.getAbout, 200, () => ({})),
  defineRouteCase({ ...aboutRoutes.getAbout, path: PRIVACY_PAGE_PATH }, 200, () => ({})),
];
