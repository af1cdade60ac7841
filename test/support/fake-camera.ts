import { mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { toBuffer as renderQrCode } from "qrcode";
import sharp from "sharp";

const FRAME = { width: 600, height: 1280, channels: 3, background: "#33363B" } as const;
// The two chroma planes of a grey YUV 4:2:0 frame.
const CHROMA_PLANES = Buffer.alloc((FRAME.width * FRAME.height) / 2, 128);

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
  const lumaPlane = await frame.extractChannel("green").raw().toBuffer();
  return Buffer.concat([Buffer.from("FRAME\n"), lumaPlane, CHROMA_PLANES]);
}

/** Drawing video without a GPU is slow, so tests use a low frame rate. */
export async function createFakeCamera({ framesPerSecond = 5 } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), "kithline-camera-"));
  const videoPath = path.join(directory, "video.y4m");
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F${framesPerSecond}:1 Ip A1:1 C420jpeg\n`;

  /** Chromium reads the file when a camera opens, so call this first. It loops the one frame. */
  async function show(subject: CameraSubject) {
    // An open camera maps the old file into memory, so it is replaced rather than overwritten.
    await writeFile(`${videoPath}.next`, [header, await renderFrame(subject)]);
    await rename(`${videoPath}.next`, videoPath);
  }

  await show(null);
  return { videoPath, show, close: () => rm(directory, { recursive: true }) };
}

export type FakeCamera = Awaited<ReturnType<typeof createFakeCamera>>;
