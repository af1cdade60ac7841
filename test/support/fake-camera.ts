import { mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { toBuffer as renderQrCode } from "qrcode";
import sharp from "sharp";

const FRAMES_PER_SECOND = 30;
const FRAME = { width: 600, height: 1280, channels: 3, background: "#33363B" } as const;

/** A picture, the text of a QR code, or `null` for nothing in view. */
type CameraSubject = Buffer | string | null;

async function renderFrame(subject: CameraSubject) {
  const frame = sharp({ create: FRAME });
  if (typeof subject === "string") {
    frame.composite([{ input: await renderQrCode(subject, { width: 320 }), left: 140, top: 168 }]);
  } else if (subject) {
    frame.composite([
      {
        input: await sharp(subject).resize(FRAME.width, FRAME.height, { fit: "inside" }).toBuffer(),
      },
    ]);
  }
  return frame.jpeg({ quality: 90 }).toBuffer();
}

export async function createFakeCamera() {
  const directory = await mkdtemp(path.join(tmpdir(), "kithline-camera-"));
  const videoPath = path.join(directory, "video.mjpeg");

  /** Loops through `subjects`. Chromium reads the file when a camera opens, so call this first. */
  async function showSequence(subjects: CameraSubject[], secondsEach: number) {
    const frames = await Promise.all(subjects.map(renderFrame));
    const video = frames.flatMap((frame) =>
      new Array<Buffer>(Math.ceil(secondsEach * FRAMES_PER_SECOND)).fill(frame),
    );
    // An open camera maps the old file into memory, so it is replaced rather than overwritten.
    await writeFile(`${videoPath}.next`, Buffer.concat(video));
    await rename(`${videoPath}.next`, videoPath);
  }

  const show = (subject: CameraSubject) => showSequence([subject], 0.1);
  await show(null);
  return { videoPath, show, showSequence, close: () => rm(directory, { recursive: true }) };
}

export type FakeCamera = Awaited<ReturnType<typeof createFakeCamera>>;
