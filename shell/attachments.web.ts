import { createStore, del, get, set } from "idb-keyval";
import type { AttachmentStorage } from "core/services/data-services";

const store = createStore("kithline-attachments", "files");

// The server refuses an empty file, which lists the write instead of retrying it forever.
async function readBlob(fileName: string): Promise<Blob> {
  return (await get<Blob>(fileName, store)) ?? new Blob();
}

export const attachments: AttachmentStorage = {
  async saveAttachment(fileName, sourceUri) {
    await set(fileName, await (await fetch(sourceUri)).blob(), store);
  },
  getLocalUri: async (fileName) => URL.createObjectURL(await readBlob(fileName)),
  getUploadBody: readBlob,
  removeAttachment: (fileName) => del(fileName, store),
};
