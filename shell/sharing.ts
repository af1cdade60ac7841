import { setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Sharing } from "core/services/app-services";

// A file can be named after a contact, and `File` reads its name as part of a URI path.
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%[\]^{}]/g;

async function shareCacheFile(
  fileName: string,
  mimeType: string,
  content: string,
  encoding: "utf8" | "base64",
): Promise<void> {
  const file = new File(Paths.cache, fileName.replace(RESERVED_CHARACTERS, "-"));
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
    return "shared";
  },
  shareTextFile: ({ fileName, mimeType, content }) =>
    shareCacheFile(fileName, mimeType, content, "utf8"),
  sharePng: (base64, fileName) => shareCacheFile(fileName, "image/png", base64, "base64"),
};
