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
  async getUploadBody(fileName) {
    const file = getFile(fileName);
    // A missing file fails as a network error and is retried forever. An empty one is refused.
    if (!file.exists) file.create({ intermediates: true });
    // The server detects the real type from the bytes.
    return { uri: file.uri, name: fileName, type: "application/octet-stream" };
  },
  async removeAttachment(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
