import { type FileHandle, open } from "node:fs/promises";

// MP4 and MOV files are trees of boxes, each with a 32-bit size and a four-letter type.
const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const PARENT_BOX_TYPES = ["moov", "trak"];
// Cameras write the location to user data, to item metadata, or to XMP in a `uuid` box.
const METADATA_BOX_TYPES = ["udta", "meta", "uuid"];
const MAX_BOX_COUNT = 20_000;
const ZEROS = Buffer.alloc(64 * 1024);

interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

async function readBox(file: FileHandle, start: number, parentEnd: number): Promise<Box> {
  const { buffer } = await file.read(Buffer.alloc(LARGE_BOX_HEADER_BYTES), { position: start });
  // A size of 1 means that a 64-bit size follows, and 0 that the box runs to its parent's end.
  const isLarge = buffer.readUInt32BE(0) === 1;
  const size = isLarge ? Number(buffer.readBigUInt64BE(8)) : buffer.readUInt32BE(0) || Infinity;
  const contentStart = start + (isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES);
  const end = Math.min(Math.max(start + size, contentStart), parentEnd);
  return { type: buffer.toString("latin1", 4, 8), start, contentStart, end };
}

async function blankBox(file: FileHandle, { start, contentStart, end }: Box): Promise<void> {
  await file.write("free", start + 4);
  for (let position = contentStart; position < end; position += ZEROS.length) {
    await file.write(ZEROS, 0, Math.min(ZEROS.length, end - position), position);
  }
}

/** Erases an MP4 or MOV file's metadata in place. No byte moves, so its sample offsets hold. */
export async function eraseVideoMetadata(videoPath: string): Promise<void> {
  const file = await open(videoPath, "r+");
  try {
    const parents = [{ contentStart: 0, end: (await file.stat()).size }];
    let boxCount = 0;
    for (const parent of parents) {
      let position = parent.contentStart;
      while (position + BOX_HEADER_BYTES <= parent.end) {
        boxCount += 1;
        if (boxCount > MAX_BOX_COUNT) throw new Error(`The file has over ${MAX_BOX_COUNT} boxes`);
        const box = await readBox(file, position, parent.end);
        if (PARENT_BOX_TYPES.includes(box.type)) parents.push(box);
        if (METADATA_BOX_TYPES.includes(box.type)) await blankBox(file, box);
        position = box.end;
      }
    }
  } finally {
    await file.close();
  }
}
