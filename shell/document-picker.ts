import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { DocumentPicker } from "core/services/transfer-services";

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: file providers report CSV and vCard files under many MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      byteCount: asset.size ?? file.size,
      readBytes: () => file.bytes(),
    };
  },
};
