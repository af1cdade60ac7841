import type { FileHandle } from "node:fs/promises";

// MP4 and MOV files are trees of boxes, each with a 32-bit size and a four-letter type.
const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const PARENT_BOX_TYPES = ["moov", "trak", "mdia", "minf", "stbl"];
const MAX_BOX_COUNT = 20_000;

export interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
  children: Box[];
}

async function readBox(file: FileHandle, start: number, parentEnd: number): Promise<Box> {
  const { buffer } = await file.read(Buffer.alloc(LARGE_BOX_HEADER_BYTES), { position: start });
  // A size of 1 means that a 64-bit size follows, and 0 that the box runs to its parent's end.
  const isLarge = buffer.readUInt32BE(0) === 1;
  const size = isLarge ? Number(buffer.readBigUInt64BE(8)) : buffer.readUInt32BE(0) || Infinity;
  const contentStart = start + (isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES);
  const end = Math.min(Math.max(start + size, contentStart), parentEnd);
  return { type: buffer.toString("latin1", 4, 8), start, contentStart, end, children: [] };
}

/** Returns a root box that stands for the whole file. */
export async function readBoxTree(file: FileHandle): Promise<Box> {
  const { size } = await file.stat();
  const root: Box = { type: "", start: 0, contentStart: 0, end: size, children: [] };
  const parents = [root];
  let boxCount = 0;
  for (const parent of parents) {
    let position = parent.contentStart;
    while (position + BOX_HEADER_BYTES <= parent.end) {
      boxCount += 1;
      if (boxCount > MAX_BOX_COUNT) throw new Error(`The file has over ${MAX_BOX_COUNT} boxes`);
      const box = await readBox(file, position, parent.end);
      parent.children.push(box);
      if (PARENT_BOX_TYPES.includes(box.type)) parents.push(box);
      position = box.end;
    }
  }
  return root;
}

export function findBoxes({ children }: Box, types: readonly string[]): Box[] {
  return children.flatMap((box) => (types.includes(box.type) ? box : findBoxes(box, types)));
}

export async function readBoxContent(
  file: FileHandle,
  { contentStart, end }: Box,
): Promise<Buffer> {
  const { buffer } = await file.read(Buffer.alloc(end - contentStart), { position: contentStart });
  return buffer;
}
