import { execFileSync } from "node:child_process";

/** Vitest's global setup. Tests that spawn a server process run the release bundle. */
export function setup() {
  execFileSync("npm", ["run", "--silent", "build", "--workspace", "server"], { stdio: "pipe" });
}
