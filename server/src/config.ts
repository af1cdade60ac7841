import path from "node:path";
import * as z from "zod";
import { StartupError } from "./startup-error";

const APP_ID = "com.kithline.app";
const FINGERPRINT_PATTERN = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;
const SECRET_HINT = "a random secret of at least 16 characters";

function splitList(text: string): string[] {
  return text.split(",").map((item) => item.trim());
}

// Fastify throws on a range with the prefix length 0.
const proxyAddressSchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((address) => !address.endsWith("/0"));

const trustProxySchema = z
  .string()
  .transform((text) =>
    /^(true|false)$/i.test(text) ? text.toLowerCase() === "true" : splitList(text),
  )
  .refine(
    (value) => typeof value === "boolean" || z.array(proxyAddressSchema).safeParse(value).success,
    "true, or the proxies' addresses or CIDR ranges, such as 127.0.0.1,10.0.0.0/8",
  );

export const configSchema = z.object({
  DATABASE_URL: z.string("a PostgreSQL address, such as postgres://user@host/kithline"),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "a mail server, such as smtps://user:key@host" }),
  MAIL_FROM: z.string("the address that mail is sent from"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "this server's address, such as https://example.com" })
    .transform((url) => url.replace(/\/+$/, "")),
  APP_SECRET: z.string(SECRET_HINT).min(16, SECRET_HINT),
  MEDIA_DIR: z.string("a directory for uploads").transform((directory) => path.resolve(directory)),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("a port number").int().min(0).max(65_535).default(3000),
  SUPPORT_EMAIL: z.email("an email address").optional(),
  TRUST_PROXY: trustProxySchema.optional(),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info"], "silent, error, warn or info")
    .default("info"),
  APPLE_CLIENT_ID: z.string().default(APP_ID),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  ANDROID_PACKAGE: z.string().default(APP_ID),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((text) => splitList(text.toUpperCase()))
    .refine(
      (fingerprints) => fingerprints.every((fingerprint) => FINGERPRINT_PATTERN.test(fingerprint)),
      "SHA-256 fingerprints such as 14:6D:…:E5, separated by commas",
    )
    .optional(),
});

export type Config = z.output<typeof configSchema>;

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const hints = result.error.issues.map((issue) => `${String(issue.path[0])} (${issue.message})`);
  throw new StartupError(`Cannot start. Set ${hints.join(", ")}.`);
}
