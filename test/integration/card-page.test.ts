import { profileRoutes } from "@kithline/domain/profile/routes";
import sharp from "sharp";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import { postDetailsForm } from "../../dev/details-form";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { listSuggestions } from "../support/exchange-actions";
import { startTestServer, type TestServer } from "../support/test-server";

const MARKUP = '"><script>alert(1)</script>';
const REPLY = { name: "Zoë Sample", email: "zoe@example.com" };

let server: TestServer;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const fetchPage = ({ user }: ApiMember) => fetch(`${server.url}/p/${user.shareToken}`);
const fetchFile = ({ user }: ApiMember, name: string) =>
  fetch(`${server.url}/cards/${user.shareToken}/${name}`);
const postForm = ({ user }: ApiMember, fields: Record<string, string>) =>
  postDetailsForm(server.url, user.shareToken, fields);

async function createMemberWithPhoto() {
  const member = await server.createMember();
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } });
  const { url } = await member.api.uploadMedia({
    body: new Blob([new Uint8Array(await image.jpeg().toBuffer())]),
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  await member.api.call(profileRoutes.updateProfile, { photoUrl: url });
  return member;
}

test("the page and the vCard hold only the shared fields", async () => {
  const member = await server.createMember({ ...TEST_ACCOUNTS.tomas, sharedFields: ["email"] });

  for (const response of [await fetchPage(member), await fetchFile(member, "vcard")]) {
    const text = await response.text();
    expect(text).toContain(TEST_ACCOUNTS.tomas.email);
    for (const privateText of ["900142", "VP Product", member.email, member.id]) {
      expect(text).not.toContain(privateText);
    }
  }
});

test("markup in a profile stays text", async () => {
  const member = await server.createMember({
    name: MARKUP,
    title: MARKUP,
    company: MARKUP,
    phone: MARKUP,
    bio: MARKUP,
    socialLinks: [{ url: `example.com/${MARKUP}` }],
  });

  const html = await (await fetchPage(member)).text();

  expect(html).toContain("&quot;&gt;&lt;script&gt;");
  expect(html).not.toContain("<script");
});

test("a page with the longest bio and thirty links weighs under 30 kB uncompressed", async () => {
  const member = await server.createMember({
    ...TEST_ACCOUNTS.tomas,
    bio: "x".repeat(4_000),
    socialLinks: Array.from({ length: 30 }, (_unused, index) => ({
      url: `linkedin.com/in/tomas-lindqvist-${index}`,
    })),
  });

  expect((await (await fetchPage(member)).arrayBuffer()).byteLength).toBeLessThan(30_000);
});

test("the page is not indexed, cached or named as a referrer", async () => {
  const { headers } = await fetchPage(await server.createMember());

  expect(Object.fromEntries(headers)).toMatchObject({
    "x-robots-tag": "noindex, nofollow",
    "cache-control": "no-store",
    "referrer-policy": "no-referrer",
  });
});

test("a refresh expires the page, its form, its vCard and its photo", async () => {
  const member = await createMemberWithPhoto();
  await member.api.call(profileRoutes.refreshShareToken, {});

  const requests = [
    fetchPage(member),
    postForm(member, REPLY),
    fetchFile(member, "vcard"),
    fetchFile(member, "photo"),
  ];
  for (const response of await Promise.all(requests)) {
    expect(response.status).toBe(410);
    expect(await response.text()).toContain("Code expired");
  }
});

test("the photo is served only while it is shared", async () => {
  const member = await createMemberWithPhoto();
  expect((await fetchFile(member, "photo")).headers.get("content-type")).toBe("image/jpeg");

  await member.api.call(profileRoutes.updateProfile, { sharedFields: [] });

  expect((await fetchFile(member, "photo")).status).toBe(404);
});

test("a form sent twice makes one suggestion", async () => {
  const member = await server.createMember();

  await Promise.all([postForm(member, REPLY), postForm(member, REPLY)]);

  expect(await listSuggestions(member)).toMatchObject([{ memberId: null, details: REPLY }]);
});

test.each([
  [{ name: " " }, "Enter a name."],
  [{ email: "" }, "Enter an email address or a phone number."],
  [{ email: "zoe@" }, "Enter an email address like"],
  [{ company: "a\0b" }, "Company has a character"],
  [{ name: "n".repeat(81) }, "at most 80 characters"],
])("a form with %j is refused with its reason and keeps what was typed", async (fields, reason) => {
  const form = { ...REPLY, title: MARKUP, ...fields };
  const response = await postForm(await server.createMember(), form);

  const html = await response.text();
  expect(response.status).toBe(400);
  expect(html).toContain(reason);
  expect(html).toContain('value="&quot;&gt;&lt;script&gt;');
});

test("the form is rate-limited for each card", async () => {
  const member = await server.createMember();
  await Promise.all(Array.from({ length: 60 }, () => postForm(member, REPLY)));

  const response = await postForm(member, REPLY);

  expect(response.status).toBe(429);
  expect(await response.text()).toContain(`value="${REPLY.name}"`);
  expect((await postForm(await server.createMember(), REPLY)).status).toBe(200);
});

test.each(["apple-app-site-association", "assetlinks.json"])(
  "%s is absent unless configured",
  async (fileName) => {
    expect((await fetch(`${server.url}/.well-known/${fileName}`)).status).toBe(404);
  },
);

test("the association files name the configured apps", async () => {
  const fingerprint = new Array(32).fill("AB").join(":");
  const { url, close } = await startTestServer({
    environment: {
      ...server.environment,
      APPLE_TEAM_ID: "TEAM123456",
      ANDROID_CERT_FINGERPRINTS: fingerprint.toLowerCase(),
    },
  });
  onTestFinished(close);
  const fetchJson = async (fileName: string) =>
    (await fetch(`${url}/.well-known/${fileName}`)).json();

  expect((await fetchJson("apple-app-site-association")).applinks.details).toEqual([
    {
      appIDs: ["TEAM123456.com.kithline.app"],
      components: [{ "/": "/p/*" }, { "/": "/t/*" }, { "/": "/c/*" }, { "/": "/e/*" }],
    },
  ]);
  expect(await fetchJson("assetlinks.json")).toMatchObject([
    { target: { package_name: "com.kithline.app", sha256_cert_fingerprints: [fingerprint] } },
  ]);
});
