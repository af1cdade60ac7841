import { LIMITS } from "@kithline/domain/limits";
import { getThumbnailUrl } from "@kithline/domain/media/media";
import {
  ALL_FORMATS,
  BufferSource,
  EncodedPacketSink,
  Input,
  MovOutputFormat,
  Mp4OutputFormat,
  WebMOutputFormat,
} from "mediabunny";
import sharp from "sharp";
import { expect, test } from "vitest";
import { listMediaFiles } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";
import { createImage, createVideo, uploadFile } from "../support/test-media";

const server = await startSharedServer();
const member = await server.createMember();
const image = await createImage().toBuffer();
const video = await createVideo(5);
const LOCATION = "+51.5007-000.1246/";
const MULTIPART_TYPE = "multipart/form-data; boundary=part";
const FILE_HEADER =
  '--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
const FILE_PART = FILE_HEADER + image.toString("latin1");

async function readImageMetadata(url: string) {
  return sharp(await (await fetch(url)).arrayBuffer()).metadata();
}

async function readFrames(content: Buffer) {
  const input = new Input({ source: new BufferSource(content), formats: ALL_FORMATS });
  const frames: Uint8Array[] = [];
  const sink = new EncodedPacketSink((await input.getPrimaryVideoTrack())!);
  for await (const packet of sink.packets()) frames.push(packet.data);
  return frames;
}

async function expectLocationErased(original: Buffer) {
  const { url } = await uploadFile(member, original);
  const stored = Buffer.from(await (await fetch(url)).arrayBuffer());
  expect([original.includes(LOCATION), stored.includes(LOCATION)]).toEqual([true, false]);
  expect(await readFrames(stored)).toEqual(await readFrames(original));
}

function postMultipart(contentType: string, body: string) {
  return fetch(`${server.url}/media`, {
    method: "POST",
    headers: { authorization: `Bearer ${member.token}`, "content-type": contentType },
    body: Buffer.from(body, "latin1"),
    signal: AbortSignal.timeout(10_000),
  });
}

test.each([
  ["HTML", "<!doctype html><p>Hello</p>"],
  ["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])("%s renamed to .jpg is refused", async (_name, content) => {
  const body = `${FILE_HEADER}${content}\r\n--part--\r\n`;
  expect((await postMultipart(MULTIPART_TYPE, body)).status).toBe(415);
});

test.each([
  ["MP4", new Mp4OutputFormat({ metadataFormat: "udta" }), "©xyz"],
  ["MOV", new MovOutputFormat({ metadataFormat: "mdta" }), "com.apple.quicktime.location.ISO6709"],
  ["WebM", new WebMOutputFormat(), "LOCATION"],
  ["a live WebM", new WebMOutputFormat({ appendOnly: true }), "LOCATION"],
])("a video in %s loses its location and keeps its frames", async (_name, format, tagName) => {
  await expectLocationErased(await createVideo(5, 64, format, { raw: { [tagName]: LOCATION } }));
});

test("a video loses the locations in its data track and keeps its frames", async () => {
  await expectLocationErased(await createVideo(5, 64, new Mp4OutputFormat(), {}, LOCATION));
});

test("a video loses a camera's own trailing box and keeps its frames", async () => {
  const trailer = Buffer.from(`\0\0\0\0gps ${LOCATION}`);
  await expectLocationErased(
    Buffer.concat([await createVideo(5, 64, new Mp4OutputFormat()), trailer]),
  );
});

test("a fragmented video whose data track cannot be erased is refused", async () => {
  const format = new Mp4OutputFormat({ fastStart: "fragmented" });
  const content = await createVideo(5, 64, format, {}, LOCATION);
  await expect(uploadFile(member, content)).rejects.toMatchObject({ status: 415 });
});

test("a photo loses its location and keeps its orientation", async () => {
  const photo = await createImage(80, 40)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100" } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(await sharp(photo).metadata()).toHaveProperty("exif");

  const metadata = await readImageMetadata((await uploadFile(member, photo)).url);

  expect(metadata).toMatchObject({ width: 40, height: 80 });
  expect(metadata).not.toHaveProperty("exif");
});

test("a large image is resized and gets a thumbnail", async () => {
  const { url } = await uploadFile(member, await createImage(3_000, 1_500).png().toBuffer());
  expect(await readImageMetadata(url)).toMatchObject({
    format: "jpeg",
    width: 2_048,
    height: 1_024,
  });
  expect(await readImageMetadata(getThumbnailUrl(url))).toMatchObject({ width: 720 });
});

test("a video is served in byte ranges", async () => {
  const { url } = await uploadFile(member, video);
  const response = await fetch(url, { headers: { range: "bytes=10-19" } });
  expect([response.status, response.headers.get("content-type")]).toEqual([206, "video/webm"]);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(video.subarray(10, 20));
});

test("a range past the end is refused", async () => {
  const { url } = await uploadFile(member, video);
  expect((await fetch(url, { headers: { range: "bytes=999999-" } })).status).toBe(416);
});

test.each([
  ["an empty file", 415, /can't read/, () => Buffer.alloc(0)],
  ["an SVG image", 415, /can't read/, () => Buffer.from('<svg width="9" height="9"></svg>')],
  ["a truncated JPEG", 415, /can't read/, () => image.subarray(0, 100)],
  ["a truncated video", 415, /can't read/, () => video.subarray(0, 40)],
  ["an oversized image", 413, /10 MB/, () => Buffer.concat([image], LIMITS.imageBytes + 1)],
  ["an oversized video", 413, /100 MB/, () => Buffer.concat([video], LIMITS.videoBytes + 1)],
  ["a 61-second video", 413, /60 seconds/, () => createVideo(61)],
])("%s is refused and leaves no file", async (_name, status, message, createContent) => {
  const filesBefore = await listMediaFiles(server);
  await expect(uploadFile(member, await createContent())).rejects.toMatchObject({
    status,
    message: expect.stringMatching(message),
  });
  expect(await listMediaFiles(server)).toEqual(filesBefore);
});

test.each([
  ["no boundary", "multipart/form-data", FILE_PART],
  ["no parts", MULTIPART_TYPE, "--part--\r\n"],
  ["no structure", MULTIPART_TYPE, "not multipart"],
  ["a truncated header", MULTIPART_TYPE, FILE_HEADER.slice(0, 30)],
  ["no closing boundary", MULTIPART_TYPE, FILE_PART],
  ["a long unterminated file", MULTIPART_TYPE, FILE_PART + "x".repeat(500_000)],
])("a multipart body with %s is refused and leaves no file", async (_name, contentType, body) => {
  const filesBefore = await listMediaFiles(server);
  expect((await postMultipart(contentType, body)).status).toBe(400);
  expect(await listMediaFiles(server)).toEqual(filesBefore);
});
