import { hash } from "node:crypto";
import { addEventListener, configure } from "@react-native-community/netinfo";
import { signInAsync } from "expo-apple-authentication";
import { AppState, Linking, Platform } from "react-native";
import { subscribeToForeground } from "./app-state";
import { requestAppleCredential } from "./apple-sign-in";
import { subscribeToConnectivity } from "./connectivity";
import { externalApps } from "./external-apps";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: require("node:crypto").randomUUID,
  digestStringAsync: async (algorithm: string, text: string) =>
    require("node:crypto").hash(algorithm, text),
}));

test("Sign in with Apple is offered on iOS only", () => {
  expect(requestAppleCredential !== null).toBe(Platform.OS === "ios");
});

if (Platform.OS === "ios") {
  test("Apple gets the digest of the nonce that the server gets", async () => {
    jest.mocked(signInAsync).mockResolvedValue({ identityToken: "token" } as never);
    const credential = await requestAppleCredential!();
    expect(jest.mocked(signInAsync).mock.lastCall![0]?.nonce).toBe(
      hash("sha256", credential!.nonce),
    );
  });

  test.each([
    [{ givenName: "Ana", familyName: "Reyes" }, "Ana Reyes"],
    [{ givenName: null, familyName: null }, undefined],
  ])("Apple's name %j is read as %j", async (fullName, name) => {
    jest.mocked(signInAsync).mockResolvedValue({ identityToken: "token", fullName } as never);
    expect(await requestAppleCredential!()).toMatchObject({ name });
  });

  test("cancelling Apple's sheet is not an error", async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });
    expect(await requestAppleCredential!()).toBeNull();
  });
}

test("NetInfo's probe of another host is switched off", () => {
  expect(jest.mocked(configure).mock.lastCall![0].reachabilityShouldRun?.()).toBe(false);
});

test("only a known loss of connection counts as offline", () => {
  const listener = jest.fn();
  subscribeToConnectivity(listener);
  for (const isConnected of [null, false, true]) {
    jest
      .mocked(addEventListener)
      .mock.lastCall![0]({ isConnected, isInternetReachable: false } as never);
  }
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test("only becoming active counts as entering the foreground", () => {
  const listener = jest.fn();
  subscribeToForeground(listener);
  for (const state of ["inactive", "background", "active"] as const) {
    jest.mocked(AppState.addEventListener).mock.lastCall![1](state);
  }
  expect(listener).toHaveBeenCalledTimes(1);
});

test("opening a link reports whether an app handled it", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("Unable to open URL"));
  expect(await externalApps.openUrl("tg://resolve")).toBe(false);
  expect(await externalApps.openUrl("tel:5550100")).toBe(true);
});
