import type { Page } from "@playwright/test";
import { tap } from "./app-actions";

export async function openCircle(page: Page, name = "Founders") {
  await tap(page, "Circles", "tab");
  await tap(page, new RegExp(`^${name} (Private|Public|Only you)`));
}

export async function pickPostMedia(page: Page, mimeType: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Post")]);
  await chooser.setFiles({ name: mimeType.replace("/", "."), mimeType, buffer });
}

/** Records about a second of playable WebM from a canvas. */
export async function recordVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 320, height: 180 });
    const context = canvas.getContext("2d")!;
    const recorder = new MediaRecorder(canvas.captureStream(), {
      mimeType: "video/webm;codecs=vp8",
    });
    const recording = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();
    for (let frameIndex = 0; frameIndex < 12; frameIndex += 1) {
      context.fillStyle = `hsl(${200 + frameIndex * 4} 45% 40%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise((resolve) => setTimeout(resolve, 80));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).data.arrayBuffer())];
  });
  return Buffer.from(bytes);
}
