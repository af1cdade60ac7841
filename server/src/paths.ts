import { fileURLToPath } from "node:url";

// This file and the bundle in server/dist are at the same depth, so both resolve alike.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
export const WEB_APP_DIRECTORY = fileURLToPath(new URL("../../dist/web", import.meta.url));
