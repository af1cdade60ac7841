import { utimes, writeFile } from "node:fs/promises";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { deleteUnusedMediaJob } from "@kithline/server/features/media/feature";
import { getMediaPath } from "@kithline/server/features/media/media-files";
import { parseMediaId } from "@kithline/server/features/media/media-urls";
import { expect, test } from "vitest";
import { listMediaFiles } from "../support/server-state";
import { startSharedServer } from "../support/shared-server";
import { createImage, createVideo, uploadFile, uploadProfilePhoto } from "../support/test-media";

const server = await startSharedServer();

async function fetchStatus(url: string | URL) {
  return (await fetch(url)).status;
}

async function sharePhoto() {
  const [owner, viewer] = [await server.createMember(), await server.createMember()];
  const ownerUrl = await uploadProfilePhoto(owner);
  const card = await viewer.api.call(profileRoutes.getCard, { shareToken: owner.user.shareToken });
  return { owner, viewer, ownerUrl, viewerUrl: card.photoUrl! };
}

test("each viewer gets their own URL, which needs no session token", async () => {
  const { viewer, ownerUrl, viewerUrl } = await sharePhoto();
  expect(viewerUrl).not.toBe(ownerUrl);
  expect(viewerUrl).not.toContain(viewer.token);
  expect(await fetchStatus(viewerUrl)).toBe(200);
});

test.each(["viewer", "signature"])("a URL with a changed %s is refused", async (parameter) => {
  const { owner, viewerUrl } = await sharePhoto();
  const url = new URL(viewerUrl);
  url.searchParams.set(parameter, owner.id);
  expect(await fetchStatus(url)).toBe(404);
});

test.each([{ sharedFields: [] }, { photoUrl: null }])(
  "the change %j ends a viewer's access",
  async (patch) => {
    const { owner, viewerUrl } = await sharePhoto();
    await owner.api.call(profileRoutes.updateProfile, patch);
    expect(await fetchStatus(viewerUrl)).toBe(404);
  },
);

test("a profile photo must be one of the member's own images", async () => {
  const { viewer, viewerUrl } = await sharePhoto();
  const videoUrl = (await uploadFile(viewer, await createVideo(2))).url;
  for (const photoUrl of [viewerUrl, videoUrl, `${server.url}/health`]) {
    await expect(viewer.api.call(profileRoutes.updateProfile, { photoUrl })).rejects.toMatchObject({
      status: 400,
    });
  }
});

test("the cleanup deletes old unused uploads only", async () => {
  const member = await server.createMember();
  const replacedUrl = await uploadProfilePhoto(member);
  const currentUrl = await uploadProfilePhoto(member);
  await server.context.pool.query("UPDATE media SET created_at = now() - interval '60 days'");
  const recentUrl = (await uploadFile(member, await createImage().toBuffer())).url;

  await deleteUnusedMediaJob.run(server.context);

  expect(await Promise.all([replacedUrl, currentUrl, recentUrl].map(fetchStatus))).toEqual([
    404, 200, 200,
  ]);
  expect((await listMediaFiles(server)).join()).not.toContain(parseMediaId(replacedUrl));
});

test("the cleanup deletes a partial upload that a stopped process left behind", async () => {
  const [staleId, activeId] = [createId(), createId()];
  const getPath = (mediaId: string) => getMediaPath(server.context.config, mediaId, "upload");
  await Promise.all([staleId, activeId].map((mediaId) => writeFile(getPath(mediaId), "partial")));
  await utimes(getPath(staleId), 0, 0);

  await deleteUnusedMediaJob.run(server.context);

  expect((await listMediaFiles(server)).filter((name) => name.endsWith(".upload"))).toEqual([
    `${activeId}.upload`,
  ]);
});
