import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

// Fails when a bundle in the given directories was built from anything in dev/, test/ or bench/.

const FORBIDDEN_SOURCE = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;

for (const directory of process.argv.slice(2)) {
  const sourceMapPaths = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => path.join(directory, fileName));
  if (sourceMapPaths.length === 0) throw new Error(`${directory} has no source maps to check`);

  for (const sourceMapPath of sourceMapPaths) {
    const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
    const ownSources = sources.filter((source) => !source.includes("node_modules/"));
    const forbiddenSources = ownSources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0)
      throw new Error(`${sourceMapPath} includes ${forbiddenSources.join(", ")}`);
    console.log(`${sourceMapPath}: ${ownSources.length} source files, all release code`);
  }
}
