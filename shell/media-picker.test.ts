import { launchImageLibraryAsync } from "expo-image-picker";
import { mediaPicker } from "./media-picker";

const mockResize = jest.fn();

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///saved.${format}` }),
      }),
    }),
  },
}));

beforeEach(() => jest.clearAllMocks());

function pickAsset(fields: object | null) {
  const asset = {
    uri: "file:///picked",
    type: "image",
    width: 800,
    height: 600,
    ...fields,
  } as const;
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue(
      fields ? { canceled: false, assets: [asset] } : { canceled: true, assets: null },
    );
  return mediaPicker.pickMedia({ mediaTypes: ["image", "video"] });
}

test("cancelling picks nothing", async () => {
  expect(await pickAsset(null)).toBeNull();
});

test("the picker asks iOS for a video codec that other devices play", async () => {
  await pickAsset(null);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: "compatible" }),
  );
});

test("the picker may download an original from iCloud", async () => {
  await pickAsset(null);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ["images", "videos"], shouldDownloadFromNetwork: true }),
  );
});

test("a small image is converted to JPEG without being enlarged", async () => {
  expect(await pickAsset({})).toEqual({ mediaType: "image", uri: "file:///saved.jpeg" });
  expect(mockResize).not.toHaveBeenCalled();
});

test.each(["width", "height"])("an image with a long %s is resized on that edge", async (edge) => {
  await pickAsset({ [edge]: 4_032 });
  expect(mockResize).toHaveBeenCalledWith({ [edge]: 2_048 });
});

test("a video's duration is read in milliseconds", async () => {
  await expect(pickAsset({ type: "video", duration: 60_200 })).resolves.toHaveProperty(
    "mediaType",
    "video",
  );
  await expect(pickAsset({ type: "video", duration: 61_000 })).rejects.toThrow("60 seconds");
});
