import { setStringAsync } from "expo-clipboard";
import type { Sharing } from "core/services/app-services";

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
}

// Desktop browsers have no dependable share sheet, so text is copied and files are downloaded.
export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await setStringAsync(text);
    return "copied";
  },
  async shareTextFile({ fileName, mimeType, content }) {
    const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
    downloadFile(url, fileName);
    URL.revokeObjectURL(url);
  },
  sharePng: async (base64, fileName) => downloadFile(`data:image/png;base64,${base64}`, fileName),
};
