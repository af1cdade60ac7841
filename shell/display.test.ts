import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Appearance, AppState, Platform } from "react-native";
import { display } from "./display";

const SYSTEM_BRIGHTNESS = 0.4;

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

let brightness = SYSTEM_BRIGHTNESS;
jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => brightness);
jest.mocked(Brightness.setBrightnessAsync).mockImplementation(async (value) => {
  brightness = value;
});
jest.mocked(Brightness.restoreSystemBrightnessAsync).mockImplementation(async () => {
  if (Platform.OS === "android") brightness = SYSTEM_BRIGHTNESS;
});

async function changeAppState(state: "active" | "inactive") {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](state);
  await new Promise((resolve) => setTimeout(resolve));
}

afterEach(() => display.setFullBrightness(false));

test("overlapping changes end at the original brightness", async () => {
  await Promise.all([true, true, false, true, false].map(display.setFullBrightness));
  expect(brightness).toBe(SYSTEM_BRIGHTNESS);
});

test("full brightness applies only while the app is active", async () => {
  await display.setFullBrightness(true);
  await changeAppState("inactive");
  expect(brightness).toBe(SYSTEM_BRIGHTNESS);
  await changeAppState("active");
  expect(brightness).toBe(1);
});

test("releasing one wake lock leaves another held", () => {
  const releaseFirstLock = display.acquireWakeLock();
  display.acquireWakeLock();
  releaseFirstLock();

  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
});

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("the %s theme sets the colour scheme to %s", (preference, scheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  display.applyTheme(preference, "#131316");
  expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
});
