import { afterAll } from "vitest";
import { startTestServer } from "./test-server";

/** Starts one server for the calling test file, and closes it after the file's last test. */
export async function startSharedServer(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
