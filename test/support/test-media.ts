import { profileRoutes } from "@kithline/domain/profile/routes";
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  type MetadataTags,
  Output,
  type OutputFormat,
  TextSubtitleSource,
  WebMOutputFormat,
} from "mediabunny";
import sharp from "sharp";
import type { ApiMember } from "../../dev/api-member";

export function createImage(width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background: "#175CD3" } }).jpeg();
}

/**
 * A real container with one frame a second. The frames themselves do not decode. `timedText` goes
 * into a data track beside each frame, as a camera's GPS log does.
 */
export async function createVideo(
  durationSeconds: number,
  frameBytes = 64,
  format: OutputFormat = new WebMOutputFormat(),
  tags: MetadataTags = {},
  timedText?: string,
) {
  const output = new Output({ format, target: new BufferTarget() });
  output.setMetadataTags(tags);
  const source = new EncodedVideoPacketSource("vp8");
  output.addVideoTrack(source);
  const textSource = new TextSubtitleSource("webvtt");
  if (timedText) output.addSubtitleTrack(textSource);
  await output.start();
  if (timedText) await textSource.add("WEBVTT\n\n");
  for (let second = 0; second < durationSeconds; second += 1) {
    await source.add(new EncodedPacket(new Uint8Array(frameBytes).fill(2), "key", second, 1), {
      decoderConfig: { codec: "vp8", codedWidth: 16, codedHeight: 16 },
    });
    const cueTimes = [second, second + 1].map((time) => `00:${String(time).padStart(2, "0")}.000`);
    if (timedText) await textSource.add(`${cueTimes.join(" --> ")}\n${timedText}\n\n`);
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

export function uploadFile({ api }: Pick<ApiMember, "api">, content: Buffer) {
  return api.uploadMedia({
    body: new Blob([new Uint8Array(content)]),
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
}

/** Returns the photo's URL, signed for `member`. */
export async function uploadProfilePhoto(member: Pick<ApiMember, "api">) {
  const { url } = await uploadFile(member, await createImage().toBuffer());
  await member.api.call(profileRoutes.updateProfile, { photoUrl: url });
  return url;
}
