import type { FileHandle } from "node:fs/promises";
import { eraseBytes } from "./erase-bytes";

// A WebM file is a tree of elements, each with an id of 1 to 4 bytes and a size of 1 to 8.
const MAX_ID_BYTES = 4;
const MAX_SIZE_BYTES = 8;
const ELEMENT_IDS = { segment: 0x18538067, tags: 0x1254c367, attachments: 0x1941a469, void: 0xec };
// In a live recording the walk visits every frame.
const MAX_ELEMENT_COUNT = 50_000;

interface Element {
  id: number;
  contentStart: number;
  /** `null` in a live recording, which writes its parents before it knows their size. */
  contentBytes: number | null;
}

/** The first set bit of an id or a size marks its length. */
function getFieldLength(firstByte: number): number {
  return Math.clz32(firstByte) - 23;
}

/** Resolves to `undefined` past the end of the file, or at bytes that are no element. */
async function readElement(file: FileHandle, start: number): Promise<Element | undefined> {
  const { buffer } = await file.read(Buffer.alloc(MAX_ID_BYTES + MAX_SIZE_BYTES), {
    position: start,
  });
  const idLength = getFieldLength(buffer.readUInt8(0));
  const sizeLength = getFieldLength(buffer.readUInt8(idLength));
  if (idLength > MAX_ID_BYTES || sizeLength > MAX_SIZE_BYTES) return undefined;

  const sizeMask = (1n << BigInt(7 * sizeLength)) - 1n;
  const size = BigInt(`0x${buffer.toString("hex", idLength, idLength + sizeLength)}`) & sizeMask;
  return {
    id: buffer.readUIntBE(0, idLength),
    contentStart: start + idLength + sizeLength,
    contentBytes: size === sizeMask ? null : Number(size),
  };
}

async function writeVoidElement(file: FileHandle, start: number, end: number): Promise<void> {
  const header = Buffer.from([ELEMENT_IDS.void, 0, 0, 0, 0]);
  const fourByteMarker = 0x10000000;
  header.writeUInt32BE(fourByteMarker + end - start - header.length, 1);
  await file.write(header, 0, header.length, start);
  await eraseBytes(file, start + header.length, end);
}

/** Erases a WebM file's tags and attachments in place. No byte moves, so its seek index holds. */
export async function eraseWebmMetadata(file: FileHandle): Promise<void> {
  const { size: fileBytes } = await file.stat();
  let position = 0;
  for (let elementCount = 0; elementCount < MAX_ELEMENT_COUNT; elementCount += 1) {
    const element = await readElement(file, position);
    if (!element) return eraseBytes(file, position, fileBytes);

    const { id, contentStart, contentBytes } = element;
    const end = Math.min(contentStart + (contentBytes ?? Infinity), fileBytes);
    const isMetadata = id === ELEMENT_IDS.tags || id === ELEMENT_IDS.attachments;
    if (isMetadata) await writeVoidElement(file, position, end);
    const isEntered = id === ELEMENT_IDS.segment || (contentBytes === null && !isMetadata);
    position = isEntered ? contentStart : end;
  }
  throw new Error(`The file has over ${MAX_ELEMENT_COUNT} elements`);
}
