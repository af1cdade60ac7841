/** A page cannot clear the browser's cache. Media in it is revalidated before each use. */
export function clearFileCaches(): Promise<void> {
  return Promise.resolve();
}
