import type { ExpoConfig } from "expo/config";
import { getConfig } from "expo/config";
import path from "node:path";

const { name, slug, version, scheme, userInterfaceStyle } = getConfig(path.join(__dirname, ".."), {
  skipPlugins: true,
}).exp;

// Native settings come from the development build, which is made from the root project.
const config: ExpoConfig = { name, slug, version, scheme, userInterfaceStyle };

export default config;
