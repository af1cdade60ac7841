import { setStringAsync } from "expo-clipboard";
import type { Sharing } from "core/services/app-services";

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
}

async function copyText(text: string): Promise<void> {
  // A refusal by the browser resolves to `false`, which must not be announced as "Copied".
  if (!(await setStringAsync(text))) throw new Error("The browser refused clipboard access");
}

// Desktop browsers have no dependable share sheet, so text is copied and files are downloaded.
export const sharing: Sharing = {
  copyText,
  async shareText(text) {
    await copyText(text);
    return "copied";
  },
  async shareTextFile({ fileName, mimeType, content }) {
    const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
    downloadFile(url, fileName);
    URL.revokeObjectURL(url);
  },
  sharePng: async (base64, fileName) => downloadFile(`data:image/png;base64,${base64}`, fileName),
};
