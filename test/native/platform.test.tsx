import { aboutRoutes } from "@kithline/domain/about/routes";
import { act, render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { App } from "../../src/App";
import { AppErrorBoundary, StoreOpenError } from "../../src/AppErrorBoundary";
import { createMemoryServer } from "../stand-ins/memory-server";
import { flushUpdates, press, renderApp } from "./render-app";

function renderSignedIn(overrides = {}, server = createMemoryServer()) {
  return renderApp(server, server.saveMember({ name: "Ana Reyes" }), overrides);
}

test.each([
  ["My QR", "Back"],
  ["Scan", "Close scanner"],
])("%s holds a wake lock until it is closed", async (openLabel, closeLabel) => {
  const { services } = await renderSignedIn();
  await press(openLabel);
  const releaseWakeLock = services.display.acquireWakeLock.mock.results.at(-1).value;
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await press(closeLabel);
  expect(releaseWakeLock).toHaveBeenCalled();
});

test("the back button closes the sheet and leaves the page open", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await renderSignedIn();
  await press("Profile and settings");
  await press("Sign out");
  await screen.findByText("Sign out?");

  const [, handleBackPress] = addEventListener.mock.lastCall!;
  act(() => expect(handleBackPress()).toBe(true));

  expect(screen.queryByText("Sign out?")).not.toBeOnTheScreen();
  expect(screen.getByText("Settings")).toBeOnTheScreen();
});

describe("Settings", () => {
  test("shows the version", async () => {
    await renderSignedIn({ appVersion: "2.3.4" });
    await press("Profile and settings");

    expect(screen.getByText("Kithline 2.3.4")).toBeOnTheScreen();
  });

  test("shows the support address after an offline restart", async () => {
    const { services } = await renderSignedIn();
    await press("Profile and settings");
    await screen.findByText("support@kithline.example");
    screen.unmount();
    await flushUpdates();

    const sendRequest = () => Promise.reject(new Error("Network Error"));
    render(<App services={{ ...services, transport: { ...services.transport, sendRequest } }} />);
    await flushUpdates();
    await press("Profile and settings");

    expect(screen.getByText("support@kithline.example")).toBeOnTheScreen();
  });

  test("omits Get help when the server has no support address", async () => {
    const server = createMemoryServer();
    server.setHandler(aboutRoutes.getAbout, () => ({ supportEmail: null }));
    await renderSignedIn({}, server);
    await press("Profile and settings");
    await flushUpdates();

    expect(screen.queryByText("Get help")).not.toBeOnTheScreen();
  });

  test("opens the system's alarm switch where there is one", async () => {
    const openAlarmSettings = jest.fn();
    await renderSignedIn({ externalApps: { openAlarmSettings } });
    await press("Profile and settings");
    await press(/^On-time reminders/);

    expect(openAlarmSettings).toHaveBeenCalled();
  });
});

describe("the error boundary", () => {
  // React logs each error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, "error").mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  test("restarts the app with its session after an error", async () => {
    const subscribeToLinks = jest
      .fn(() => jest.fn())
      .mockImplementationOnce(() => {
        throw new Error("subscribeToLinks failed");
      });
    await renderSignedIn({ subscribeToLinks });
    await screen.findByText("Something went wrong");
    await press("Try again");

    expect(await screen.findByText("No reminders yet")).toBeOnTheScreen();
  });

  test("replaces the splash screen when the store fails to open", () => {
    const display = { hideSplashScreen: jest.fn() };
    function FailingApp() {
      throw new StoreOpenError(new Error("Keychain unavailable"));
    }
    render(
      <AppErrorBoundary display={display}>
        <FailingApp />
      </AppErrorBoundary>,
    );

    expect(screen.getByText("Kithline couldn't start")).toBeOnTheScreen();
    expect(display.hideSplashScreen).toHaveBeenCalled();
  });
});
