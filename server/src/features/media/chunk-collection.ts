const COLLECTION_INTERVAL_BYTES = 8 * 1024 * 1024;

/**
 * Passes chunks through, and frees those already written. Left alone, V8 lets 32 MB of dead
 * buffers build up first. `npm start` exposes `gc`, and a minor collection is brief.
 */
export async function* collectWrittenChunks(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let uncollectedBytes = 0;
  for await (const chunk of chunks) {
    yield chunk;
    uncollectedBytes += chunk.length;
    if (uncollectedBytes < COLLECTION_INTERVAL_BYTES) continue;
    uncollectedBytes = 0;
    globalThis.gc?.({ type: "minor" });
  }
}
