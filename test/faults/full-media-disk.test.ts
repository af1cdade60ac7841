import { buildCard } from "@kithline/domain/profile/card";
import { beforeEach, expect, test, vi } from "vitest";
import { buildSendCall } from "store/chat/send-call";
import { selectFailureMessage } from "store/sync/selectors";
import { submitCommands } from "store/sync/thunks";
import { createPair, fetchConversations } from "../support/chat-actions";
import { startScopedDevice } from "../support/scoped-device";
import { listMediaFiles } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";
import { createImage, createVideo, uploadFile } from "../support/test-media";

const STORAGE_FULL_MESSAGE = "The server has no room for uploads right now.";
const disk = vi.hoisted(() => ({ isFull: true }));

vi.mock("node:fs", async (importOriginal) => {
  const fs = await importOriginal<typeof import("node:fs")>();
  const error = Object.assign(new Error("ENOSPC: no space left on device, write"), {
    code: "ENOSPC",
    syscall: "write",
  });
  const failWrite = (...parameters) => parameters.at(-1)(error);
  const fullFs = { ...fs, write: failWrite, writev: failWrite };
  return {
    ...fs,
    createWriteStream: (path, options) =>
      fs.createWriteStream(path, { ...options, fs: disk.isFull ? fullFs : fs }),
  };
});

const server = await startSharedServer({ environment: { LOG_LEVEL: "silent" } });
beforeEach(() => void (disk.isFull = true));

async function queuePhotoMessage() {
  const { ana, ivy } = await createPair(server);
  const device = await startScopedDevice(server, ana);
  const uri = `data:image/jpeg;base64,${(await createImage().toBuffer()).toString("base64")}`;
  const call = buildSendCall(ana.id, buildCard(ivy.user, "public"), {
    media: { uri, mediaType: "image" },
  });
  await device.store.dispatch(submitCommands([call]));
  const [{ id }] = device.listOutboxEntries();
  const failureMessage = await vi.waitUntil(
    () => selectFailureMessage(device.store.getState(), id),
    10_000,
  );
  return { device, ivy, failureMessage };
}

test("an upload that is still being sent gets a 507 and leaves no file", async () => {
  const upload = uploadFile(await server.createMember(), await createVideo(20, 1024 * 1024));
  await expect(upload).rejects.toMatchObject({ status: 507, message: STORAGE_FULL_MESSAGE });
  expect(await listMediaFiles(server)).toEqual([]);
});

test("the write keeps waiting on the device, with the server's message", async () => {
  const { device, failureMessage } = await queuePhotoMessage();
  expect(failureMessage).toBe(STORAGE_FULL_MESSAGE);
  expect(device.listOutboxEntries().map((entry) => entry.refusal)).toEqual([undefined]);
});

test("the write is delivered once the disk has room", async () => {
  const { device, ivy } = await queuePhotoMessage();
  disk.isFull = false;
  await device.waitUntilSynced();
  expect(await fetchConversations(ivy)).toMatchObject([{ recentMessages: [{ kind: "image" }] }]);
});
