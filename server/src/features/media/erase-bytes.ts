import type { FileHandle } from "node:fs/promises";

const ZEROS = Buffer.alloc(64 * 1024);

export async function eraseBytes(file: FileHandle, start: number, end: number): Promise<void> {
  for (let position = start; position < end; position += ZEROS.length) {
    await file.write(ZEROS, 0, Math.min(ZEROS.length, end - position), position);
  }
}
