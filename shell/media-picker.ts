import { LIMITS } from "@kithline/domain/limits";
import { assertMediaWithinLimits } from "@kithline/domain/media/media";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { Platform } from "react-native";
import type { MediaPicker } from "core/services/app-services";

// The picker reports a duration in seconds in a browser, and in milliseconds on a phone.
const DURATION_UNITS_PER_SECOND = Platform.OS === "web" ? 1 : 1_000;

/** Also converts HEIC, which the server cannot decode. */
async function convertToJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LIMITS.imageEdgePixels) {
    context.resize({ [width >= height ? "width" : "height"]: LIMITS.imageEdgePixels });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // Both hold a decoded bitmap in native memory until they are released or collected.
  context.release();
  image.release();
  return jpeg.uri;
}

export const mediaPicker: MediaPicker = {
  async pickMedia({ mediaTypes, isSquare = false }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: mediaTypes.map((mediaType) => `${mediaType}s` as const),
      allowsEditing: isSquare,
      aspect: [1, 1],
      // By default iOS fails on a video whose original is only in iCloud.
      shouldDownloadFromNetwork: true,
      // By default iOS returns its HEVC original, which many browsers and Android phones cannot play.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return null;

    const mediaType = asset.type === "video" ? "video" : "image";
    assertMediaWithinLimits({
      mediaType,
      byteCount: asset.fileSize ?? 0,
      durationSeconds: (asset.duration ?? 0) / DURATION_UNITS_PER_SECOND,
    });
    return { mediaType, uri: mediaType === "image" ? await convertToJpeg(asset) : asset.uri };
  },
};
