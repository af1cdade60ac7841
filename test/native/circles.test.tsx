import { buildCircle, circleCollection } from "@kithline/domain/circles/circle";
import { ownPostCollection } from "@kithline/domain/circles/post";
import { postRoutes } from "@kithline/domain/circles/post-routes";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { contactCollection } from "@kithline/domain/contacts/contact";
import { createId } from "@kithline/domain/ids";
import { act, screen, waitFor } from "@testing-library/react-native";
import Video from "react-native-video";
import { createMemoryServer } from "../stand-ins/memory-server";
import { buildTestContact } from "../support/contact-records";
import { press, renderApp, restartOffline, typeInto } from "./render-app";

const VIDEO_URL = "https://kithline.example/media/video";
const INVITE_CODE = "C0123456789ABCDEF";

async function openCircle(overrides = {}, circleFields = {}) {
  const server = createMemoryServer();
  const session = server.saveMember({ name: "Ana Reyes" });
  const { id: ownerId, createdAt } = session.user;
  const circle = buildCircle({
    id: createId(),
    ownerId,
    name: "Founders",
    inviteCode: INVITE_CODE,
    createdAt,
    ...circleFields,
  });
  const card = { id: createId(), name: "Ivy Chen" };
  const post = {
    id: createId(),
    authorId: card.id,
    author: card,
    mediaUrl: VIDEO_URL,
    mediaType: "video",
    caption: "",
    createdAt,
  };
  server.putRecords(ownerId, circleCollection, [circle]);
  server.putRecords(ownerId, contactCollection, [buildTestContact({ ownerId, name: "Ben Adler" })]);
  server.setHandler(postRoutes.listPosts, () => ({ items: [post], next: null }));
  server.setHandler(circleRoutes.listMembers, ({ status }) => ({
    items: status === "active" ? [{ userId: card.id, role: "member", status, card }] : [],
    next: null,
  }));
  const { services } = await renderApp(server, session, overrides);
  await press("Circles", "tab");
  await press(/Founders/);
  return {
    circle,
    server,
    services,
    listSaved: (collection) => server.listRecords(ownerId, collection),
  };
}

test("a video plays only in the viewer", async () => {
  await openCircle();
  await press("Play video");

  const players = screen.UNSAFE_getAllByType(Video).filter(({ props }) => !props.paused);
  expect(players.map(({ props }) => props.source.uri)).toEqual([VIDEO_URL]);
});

test("a picked photo is previewed, uploaded and posted with its caption", async () => {
  const pickMedia = async () => ({ uri: "data:image/jpeg;base64,AAAA", mediaType: "image" });
  const { listSaved } = await openCircle({ mediaPicker: { pickMedia } });
  await press("Post");
  await press("View photo");
  await press("Close viewer");
  await typeInto("Caption", "Demo night");
  await press("Share post");

  expect(listSaved(ownPostCollection)).toMatchObject([
    { caption: "Demo night", mediaUrl: expect.stringMatching(/^https:/) },
  ]);
});

test("a contact without an account is filed from the circle's page", async () => {
  const { circle, listSaved } = await openCircle();
  await press("Filed", "tab");
  await press("Add");
  await press(/Ben Adler/, "checkbox");
  await press("Done");

  expect(listSaved(contactCollection)).toMatchObject([{ circleIds: [circle.id] }]);
});

test("the owner is offered Remove member", async () => {
  await openCircle();
  await press("Members", "tab");
  await press(/Ivy Chen/);

  expect(await screen.findByRole("button", { name: "Remove member" })).toBeTruthy();
});

test("the invite link goes to the share sheet", async () => {
  const { services } = await openCircle();
  await press("Invite");
  await press("Share link");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    `https://kithline.example/c/${INVITE_CODE}`,
  );
});

const STALE_NOTICE = "Offline. Showing a saved copy.";

async function reopenFeedOffline() {
  const { server, services } = await openCircle();
  await screen.findByText("Ivy Chen");
  const network = await restartOffline(server, services);
  await press("Circles", "tab");
  await press(/Founders/);
  await screen.findByText(STALE_NOTICE, {}, { timeout: 10_000 });
  return network;
}

test("other members' posts are shown after an offline restart", async () => {
  await reopenFeedOffline();

  expect(screen.getByText("Ivy Chen")).toBeTruthy();
});

test("the feed and its failed media load again when the signal returns", async () => {
  const { restoreSignal } = await reopenFeedOffline();
  const failedPlayer = screen.UNSAFE_getByType(Video);
  act(() => failedPlayer.props.onError());
  await restoreSignal();

  await waitFor(() => expect(screen.queryByText(STALE_NOTICE)).not.toBeOnTheScreen());
  expect(screen.UNSAFE_getByType(Video) === failedPlayer).toBe(false);
});

test("blocking a member removes them from the open member list", async () => {
  await openCircle({}, { ownerId: createId() });
  await press("Members", "tab");
  await press(/Ivy Chen/);
  await press(/^Block/);
  await press("Block");

  await screen.findByText("Ivy Chen is blocked.");
  expect(screen.queryByText("Ivy Chen")).toBeNull();
});

test("a member who is not a contact can be messaged after an offline restart", async () => {
  const { server, services } = await openCircle();
  await press("Members", "tab");
  await screen.findByText("Ivy Chen");
  await restartOffline(server, services);
  await press("Circles", "tab");
  await press(/Founders/);
  await press("Members", "tab");
  await press(/Ivy Chen/);
  await press("Message");

  expect(await screen.findByText("Say hello to Ivy")).toBeTruthy();
});
