import { Asset } from "expo-asset";
import decoderAsset from "zxing-wasm/reader/zxing_reader.wasm";

const overrides = { locateFile: (): string => Asset.fromModule(decoderAsset).uri };

/** Points expo-camera's decoder at the bundled WebAssembly, which it would fetch from a CDN. */
export async function prepareCodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  await prepareZXingModule({ overrides, fireImmediately: true });
}
