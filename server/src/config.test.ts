import { readFile } from "node:fs/promises";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { createApp } from "./app";
import { configSchema, parseConfig } from "./config";

const exampleSettings = parseEnv(await readFile(".env.example", "utf8"));
const settings = { ...exampleSettings, APP_SECRET: "x".repeat(32), LOG_LEVEL: "silent" };

test(".env.example lists every setting", () => {
  expect(Object.keys(exampleSettings)).toEqual(
    expect.arrayContaining(Object.keys(configSchema.shape)),
  );
});

test.each([
  ["", "127.0.0.1"],
  ["false", "127.0.0.1"],
  ["192.0.2.9", "127.0.0.1"],
  ["127.0.0.1", "10.1.2.3"],
  ["::1, 127.0.0.1, 10.0.0.0/8", "198.51.100.2"],
  ["true", "198.51.100.1"],
])("with TRUST_PROXY=%j the client address is %s", async (trustProxy, expectedAddress) => {
  const app = createApp(parseConfig({ ...settings, TRUST_PROXY: trustProxy }));
  app.get("/address", (request) => request.ip);
  const headers = { "x-forwarded-for": "198.51.100.1, 198.51.100.2, 10.1.2.3" };
  expect((await app.inject({ url: "/address", headers })).body).toBe(expectedAddress);
});

test.each(["yes", "1", "proxy.example.com", "10.0.0.0/33", "0.0.0.0/0", "127.0.0.1,"])(
  "TRUST_PROXY=%j is refused with the accepted forms",
  (trustProxy) => {
    expect(() => parseConfig({ ...settings, TRUST_PROXY: trustProxy })).toThrow(
      /^Cannot start\. Set TRUST_PROXY \(true, or .* CIDR ranges/,
    );
  },
);
