import { scanFromURLAsync } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { prepareCodeDecoder } from "./code-decoder";

export async function scanSavedPicture(): Promise<string[] | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
  const uri = assets?.[0]?.uri;
  if (!uri) return null;

  await prepareCodeDecoder();
  const results = await scanFromURLAsync(uri, ["qr"]);
  // On Android, `data` can be only the display value of a structured code.
  return results.map(({ raw, data }) => raw ?? data);
}
