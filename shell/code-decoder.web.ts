import { Asset } from "expo-asset";
import decoderAsset from "zxing-wasm/reader/zxing_reader.wasm";

const overrides = { locateFile: (): string => Asset.fromModule(decoderAsset).uri };

/** Points expo-camera's decoder at the bundled WebAssembly, which it would fetch from a CDN. */
export async function prepareCodeDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import("barcode-detector");
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library caches a failed download, and would answer every retry with it.
    purgeZXingModule();
    throw error;
  }
}
