import { File, Paths } from "expo-file-system";
import type { AttachmentStorage } from "core/services/data-services";

// The path is rebuilt on each use, because iOS moves the app's container at every update.
function getFile(fileName: string): File {
  return new File(Paths.document, "attachments", fileName);
}

export const attachments: AttachmentStorage = {
  async saveAttachment(fileName, sourceUri) {
    const file = getFile(fileName);
    file.parentDirectory.create({ idempotent: true });
    await new File(sourceUri).copy(file);
  },
  getLocalUri: async (fileName) => getFile(fileName).uri,
  // The server detects the real type from the bytes.
  getUploadBody: async (fileName) => ({
    uri: getFile(fileName).uri,
    name: fileName,
    type: "application/octet-stream",
  }),
  async removeAttachment(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
