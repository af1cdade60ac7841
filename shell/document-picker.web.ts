import { getDocumentAsync } from "expo-document-picker";
import type { DocumentPicker } from "core/services/transfer-services";

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // With `base64` on, the picker reads the whole file before its size can be checked.
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      fileName: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
