import { getDocumentAsync } from "expo-document-picker";
import { documentPicker } from "./document-picker";

const mockReadBytes = jest.fn(async (_uri: string) => Uint8Array.of(1, 2));

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri: string) => ({ size: 2, bytes: () => mockReadBytes(uri) })),
}));

test("resolves to null on cancel", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await documentPicker.pickDocument()).toBeNull();
});

test("knows the size before it reads the file, even when the provider reports none", async () => {
  const asset = { name: "people.csv", uri: "file:///cache/people.csv", lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const file = await documentPicker.pickDocument();
  expect(file).toMatchObject({ fileName: "people.csv", byteCount: 2 });
  expect(mockReadBytes).not.toHaveBeenCalled();

  await file!.readBytes();
  expect(mockReadBytes).toHaveBeenCalledWith(asset.uri);
});
