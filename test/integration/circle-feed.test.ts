import { type Circle, circleCollection } from "@kithline/domain/circles/circle";
import { createPost } from "@kithline/domain/circles/commands";
import { ownPostCollection } from "@kithline/domain/circles/post";
import { postRoutes } from "@kithline/domain/circles/post-routes";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { createId } from "@kithline/domain/ids";
import { safetyRoutes } from "@kithline/domain/safety/routes";
import { syncRoutes } from "@kithline/domain/sync/routes";
import { transferRoutes } from "@kithline/domain/transfer/routes";
import { beforeEach, expect, test } from "vitest";
import { discardOutboxEntries } from "store/sync/thunks";
import type { ApiMember } from "../../dev/api-member";
import { putCircle, putPost } from "../../dev/circle-actions";
import { fetchPosts, removeMember, setMemberCount } from "../support/circle-state";
import { startScopedDevice } from "../support/scoped-device";
import { startSharedServer } from "../support/shared-server";
import { createImage } from "../support/test-media";

const server = await startSharedServer();
const image = await createImage().toBuffer();
let owner: ApiMember;
let member: ApiMember;
let circle: Circle;

beforeEach(async () => {
  [owner, member] = await Promise.all([server.createMember(), server.createMember()]);
  circle = await putCircle(owner, [member]);
});

async function startMemberDevice() {
  return startScopedDevice(server, member);
}

async function postOffline() {
  const device = await startMemberDevice();
  const media = {
    uri: `data:image/jpeg;base64,${image.toString("base64")}`,
    mediaType: "image",
  } as const;
  const post = { id: createId(), circleId: circle.id, caption: "Queued" };
  device.setNetworkMode("offline");
  await device.submit(
    createPost,
    { ...post, mediaUrl: media.uri, mediaType: media.mediaType },
    { attachment: { field: "mediaUrl", media } },
  );
  return device;
}

test.each([2, 5_000])(
  "a new post reaches a connected member in a circle of %i",
  async (memberCount) => {
    await setMemberCount(server, circle, memberCount);
    const device = await startMemberDevice();
    await putPost(owner, circle, image);
    await expect
      .poll(() => device.listRecords(circleCollection)[0].feedVersion, { timeout: 10_000 })
      .toBe(1);
  },
);

test.each([
  ["a removed member", () => removeMember(owner, circle, member)],
  ["a member who leaves", () => member.api.call(circleRoutes.leaveCircle, { id: circle.id })],
  ["a deleted circle's member", () => owner.api.call(circleRoutes.deleteCircle, { id: circle.id })],
])("%s at once loses the feed and its media URLs", async (_name, endAccess) => {
  await putPost(owner, circle, image);
  const [{ mediaUrl }] = await fetchPosts(member, circle);
  expect((await fetch(mediaUrl)).status).toBe(200);

  await endAccess();

  expect((await fetch(mediaUrl)).status).toBe(404);
  await expect(fetchPosts(member, circle)).rejects.toMatchObject({ status: 404 });
  await expect(putPost(member, circle, image)).rejects.toMatchObject({ status: 404 });
});

test("a removed member gets no live update for a later post", async () => {
  await removeMember(owner, circle, member);
  const { cursor } = await member.api.call(syncRoutes.pullChanges, {});
  await putPost(owner, circle, image);
  // A device is nudged only when its change feed grows.
  expect(await member.api.call(syncRoutes.pullChanges, { cursor })).toMatchObject({
    changes: [],
    cursor,
  });
});

test("the feed pages newest first, even when the cursor's post is deleted", async () => {
  const post = await putPost(owner, circle, image, "0");
  for (let index = 1; index < 22; index += 1) {
    await owner.api.call(postRoutes.createPost, { ...post, id: createId(), caption: `${index}` });
  }
  const first = await member.api.call(postRoutes.listPosts, { id: circle.id });
  await owner.api.call(postRoutes.deletePost, { id: first.items.at(-1)!.id });
  const second = await member.api.call(postRoutes.listPosts, {
    id: circle.id,
    cursor: first.next!,
  });

  expect(first.items[0].caption).toBe("21");
  expect(second).toMatchObject({ items: [{ caption: "1" }, { caption: "0" }], next: null });
});

test("the owner deletes a member's post, which ends access to its file", async () => {
  await putPost(member, circle, image);
  const [{ id, mediaUrl }] = await fetchPosts(owner, circle);
  await owner.api.call(postRoutes.deletePost, { id });
  expect(await fetchPosts(member, circle)).toEqual([]);
  expect((await fetch(mediaUrl)).status).toBe(404);
});

test("a member cannot delete someone else's post", async () => {
  const { id } = await putPost(owner, circle, image);
  await expect(member.api.call(postRoutes.deletePost, { id })).rejects.toMatchObject({
    status: 403,
  });
});

test("a member cannot post someone else's upload", async () => {
  await putPost(owner, circle, image);
  const [post] = await fetchPosts(member, circle);
  const repost = member.api.call(postRoutes.createPost, { ...post, id: createId() });
  await expect(repost).rejects.toMatchObject({ status: 400 });
});

test("a block hides the other member's posts", async () => {
  await putPost(owner, circle, image);
  await member.api.call(safetyRoutes.blockMember, { memberId: owner.id, name: "Owner" });
  expect(await fetchPosts(member, circle)).toEqual([]);
});

test("a post made offline is sent once after a restart", async () => {
  const device = await postOffline();
  await device.restart();
  expect(device.listRecords(ownPostCollection)).toMatchObject([{ caption: "Queued" }]);

  device.setNetworkMode("online");
  await device.waitUntilSynced();
  expect(await fetchPosts(owner, circle)).toMatchObject([{ caption: "Queued" }]);
});

test("a cancelled upload is never posted", async () => {
  const device = await postOffline();
  await device.store.dispatch(discardOutboxEntries([device.listOutboxEntries()[0].id]));
  device.setNetworkMode("online");
  await device.waitUntilSynced();
  expect([device.listRecords(ownPostCollection), await fetchPosts(owner, circle)]).toEqual([
    [],
    [],
  ]);
});

test("my data download has my posts and memberships, and nobody else's posts", async () => {
  await putPost(owner, circle, image, "Theirs");
  await putPost(member, circle, image, "Mine");
  expect((await member.api.call(transferRoutes.exportAccountData, {})).data).toMatchObject({
    circlePosts: [{ caption: "Mine" }],
    circleMemberships: [{ circleId: circle.id, status: "active" }],
  });
});
