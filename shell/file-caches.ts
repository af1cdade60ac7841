import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";

// The directories where Expo's pickers and image manipulator leave their copies.
const LIBRARY_DIRECTORY_NAMES = ["DocumentPicker", "ImageManipulator", "ImagePicker"];

/** Exports are the cache's top-level files. Other directories belong to the system and stay. */
export async function clearFileCaches(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (!(entry instanceof Directory) || LIBRARY_DIRECTORY_NAMES.includes(entry.name))
      entry.delete();
  }
  await Image.clearDiskCache();
}
