import type { FileHandle } from "node:fs/promises";
import { eraseBytes } from "./erase-bytes";
import { type Box, findBoxes, readBoxContent, readBoxTree } from "./mp4-boxes";

// Cameras write the location to user data, to item metadata, or to XMP in a `uuid` box.
const METADATA_BOX_TYPES = ["udta", "meta", "uuid"];
// At the top level, a player needs only these. Some cameras append a GPS log of their own.
const PLAYBACK_BOX_TYPES = ["ftyp", "styp", "moov", "mdat", "moof", "sidx", "mfra"];
const PLAYBACK_HANDLER_TYPES = ["vide", "soun"];
const CHUNK_OFFSET_BOX_TYPES = ["stco", "co64"];
// A minute at 240 frames a second, with sound, needs under 200 kB.
const MAX_INDEX_BYTES = 1024 * 1024;

async function isDataTrack(file: FileHandle, track: Box): Promise<boolean> {
  for (const handler of findBoxes(track, ["hdlr"])) {
    const handlerType = (await readBoxContent(file, handler)).toString("latin1", 8, 12);
    if (PLAYBACK_HANDLER_TYPES.includes(handlerType)) return false;
  }
  return true;
}

async function readChunkOffsets(file: FileHandle, track: Box): Promise<number[]> {
  const offsets: number[] = [];
  for (const box of findBoxes(track, CHUNK_OFFSET_BOX_TYPES)) {
    // The entries follow a version and a count. An upload is under 4 GB, so 32 bits of each do.
    const entries = (await readBoxContent(file, box)).subarray(8);
    const entryBytes = box.type === "co64" ? 8 : 4;
    for (let end = entryBytes; end <= entries.length; end += entryBytes) {
      offsets.push(entries.readUInt32BE(end - 4));
    }
  }
  return offsets;
}

/** Erases the samples of each track that is neither picture nor sound, such as a GPS log. */
async function eraseDataTracks(file: FileHandle, root: Box): Promise<void> {
  const indexBoxes = findBoxes(root, ["hdlr", ...CHUNK_OFFSET_BOX_TYPES]);
  if (indexBoxes.reduce((sum, box) => sum + box.end - box.start, 0) > MAX_INDEX_BYTES) {
    throw new Error(`The file's chunk index is over ${MAX_INDEX_BYTES} bytes`);
  }
  const isFragmented = findBoxes(root, ["moof"]).length > 0;
  // A chunk runs to the next chunk of any track, or to the end of its box.
  const boundaries = root.children.map((box) => ({ offset: box.end, isData: false }));
  for (const track of findBoxes(root, ["trak"])) {
    const isData = await isDataTrack(file, track);
    if (isData && isFragmented) throw new Error("Cannot erase a data track of a fragmented file");
    for (const offset of await readChunkOffsets(file, track)) {
      if (offset < root.end) boundaries.push({ offset, isData });
    }
  }
  // An empty data chunk shares its offset with the next chunk, and must sort before it.
  boundaries.sort(
    (first, second) => first.offset - second.offset || Number(second.isData) - Number(first.isData),
  );
  for (const [index, { offset, isData }] of boundaries.entries()) {
    if (isData) await eraseBytes(file, offset, boundaries[index + 1]?.offset ?? root.end);
  }
}

/** Erases an MP4 or MOV file's metadata in place. No byte moves, so its sample offsets hold. */
export async function eraseMp4Metadata(file: FileHandle): Promise<void> {
  const root = await readBoxTree(file);
  await eraseDataTracks(file, root);
  const unknownBoxes = root.children.filter((box) => !PLAYBACK_BOX_TYPES.includes(box.type));
  for (const box of new Set([...unknownBoxes, ...findBoxes(root, METADATA_BOX_TYPES)])) {
    await file.write("free", box.start + 4);
    await eraseBytes(file, box.contentStart, box.end);
  }
}
