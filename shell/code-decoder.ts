/** A phone's decoder is part of the camera module, so there is nothing to load. */
export function prepareCodeDecoder(): Promise<void> {
  return Promise.resolve();
}
