import { expect, test } from "vitest";
import { loadOlderMessages } from "./older-messages";

const SAVED_MESSAGES = [3, 2, 1].map((sequence) => ({ id: `saved-${sequence}`, sequence }));
const SERVER_MESSAGES = [2, 1].map((sequence) => ({ id: `server-${sequence}`, sequence }));

function loadBefore(message) {
  const state = { savedLists: { "messages/chat": { items: SAVED_MESSAGES } } };
  const dispatch = async () => ({ items: SERVER_MESSAGES });
  return loadOlderMessages("chat", [message])(dispatch, () => state);
}

test("saved messages continue from the same message", async () => {
  expect(await loadBefore(SAVED_MESSAGES[0])).toEqual(SAVED_MESSAGES.slice(1));
});

test("saved messages are not used when a restored server has reused their sequence", async () => {
  expect(await loadBefore({ id: "server-3", sequence: 3 })).toEqual(SERVER_MESSAGES);
});
