import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { attachments } from "./attachments";
import { sharing } from "./sharing";

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function saveAttachment(fileName: string) {
  const pickedFile = new File(Paths.cache, "picked.jpg");
  pickedFile.create();
  pickedFile.write("photo");
  await attachments.saveAttachment(fileName, pickedFile.uri);
  pickedFile.delete();
}

async function readUploadBody(fileName: string) {
  const { uri } = (await attachments.getUploadBody(fileName)) as { uri: string };
  return new File(uri).text();
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test("an attachment outlives the picker's copy", async () => {
  await saveAttachment("kept");
  expect(await readUploadBody("kept")).toBe("photo");
});

test("removing an attachment can be repeated", async () => {
  await saveAttachment("removed");
  await attachments.removeAttachment("removed");
  await attachments.removeAttachment("removed");
  expect(new File(await attachments.getLocalUri("removed")).exists).toBe(false);
});

test("a missing attachment is uploaded as an empty file", async () => {
  expect(await readUploadBody("missing")).toBe("");
});

test("a shared image is decoded, and replaces an earlier one of the same name", async () => {
  await sharing.sharePng(btoa("earlier image"), "card.png");
  await sharing.sharePng(btoa("image"), "card.png");
  expect(await getSharedFile().text()).toBe("image");
});

test("a slash in a shared file's name is not a directory", async () => {
  await sharing.shareTextFile({
    fileName: "Nord-A/S.vcf",
    mimeType: "text/vcard",
    content: "card",
  });
  expect(getSharedFile().name).toBe("Nord-A-S.vcf");
});
