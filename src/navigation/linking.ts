import type { LinkingOptions, ParamListBase } from "@react-navigation/native";
import { Platform } from "react-native";
import { appPages, appTabs } from "./features";

const tabPaths = appTabs.map(({ name }) => [name, name.toLowerCase()] as const);
const pagePaths = appPages.flatMap(([name, { path }]) => (path ? [[name, path] as const] : []));

/** Gives pages addresses in a browser, so that Back and reload work. */
export const linking: LinkingOptions<ParamListBase> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    path: "app",
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: Object.fromEntries(tabPaths) }, ...Object.fromEntries(pagePaths) },
  } as LinkingOptions<ParamListBase>["config"],
};
