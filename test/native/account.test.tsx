import { accountRoutes } from "@kithline/domain/accounts/routes";
import { userCollection } from "@kithline/domain/profile/user";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { darkTheme } from "core/theme/theme";
import { createMemoryServer } from "../stand-ins/memory-server";
import { flushUpdates, press, renderApp, typeInto } from "./render-app";

const EMAIL = "ana@example.com";
const APPLE_CREDENTIAL = { identityToken: "token", nonce: "0123456789abcdef" };
// Apple's button renders nothing on Android.
const testOnIos = Platform.OS === "ios" ? test : test.skip;

async function requestCode() {
  await typeInto("Email", EMAIL);
  await press("Email me a code");
}

async function pressAppleButton() {
  fireEvent.press(await screen.findByLabelText("Continue with Apple"));
  await flushUpdates();
}

test("a first sign-in by email leads through Profile setup to Home", async () => {
  const server = createMemoryServer();
  await renderApp(server);
  await requestCode();
  await typeInto("Six-digit code", server.signInCodes.get(EMAIL)!);
  await typeInto("Name", "Ana Reyes");
  await press("Save");

  expect(await screen.findByText("No reminders yet")).toBeOnTheScreen();
});

test("a wrong code shows the server's message", async () => {
  await renderApp(createMemoryServer());
  await requestCode();
  await typeInto("Six-digit code", "000000");

  expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen();
});

test("a code that is pasted after a wrong one replaces it", async () => {
  const server = createMemoryServer();
  await renderApp(server);
  await requestCode();
  await typeInto("Six-digit code", "000000");

  await typeInto("Six-digit code", `000000${server.signInCodes.get(EMAIL)}`);

  expect(await screen.findByLabelText("Name")).toBeOnTheScreen();
});

testOnIos(
  "Apple's name reaches Profile setup even when the first attempt gets no response",
  async () => {
    const server = createMemoryServer();
    const handleSignIn = jest.fn(async ({ name }) => server.saveMember({ suggestedName: name }));
    server.setHandler(
      accountRoutes.signInWithApple,
      handleSignIn.mockRejectedValueOnce(new Error("Offline")),
    );
    const requestAppleCredential = jest
      .fn()
      .mockResolvedValueOnce({ ...APPLE_CREDENTIAL, name: "Ana Reyes" })
      .mockResolvedValue(APPLE_CREDENTIAL);
    await renderApp(server, undefined, { requestAppleCredential });

    await pressAppleButton();
    await screen.findByText(/This needs a connection/);
    await pressAppleButton();

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Ana Reyes");
    await press("Save");
    expect(await screen.findByText("No reminders yet")).toBeOnTheScreen();
  },
);

test("Profile setup requires a name", async () => {
  const server = createMemoryServer();
  await renderApp(server, server.saveMember({}));
  await press("Save");

  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
});

test("Profile setup saves the switches and the offered sign-in address", async () => {
  const server = createMemoryServer();
  const session = server.saveMember({ signInEmail: EMAIL });
  await renderApp(server, session);
  await typeInto("Name", "Ana Reyes");
  await press("Use it");
  await press("Share phone", "switch");
  await press("Let members find me", "switch");
  await press("Save");
  await screen.findByText("No reminders yet");

  expect(server.listRecords(session.user.id, userCollection)).toMatchObject([
    { email: EMAIL, discoverable: false, sharedFields: expect.not.arrayContaining(["phone"]) },
  ]);
});

test("choosing Dark recolours the screen and the system's surfaces", async () => {
  const server = createMemoryServer();
  const { services } = await renderApp(server, server.saveMember({ name: "Ana Reyes" }));
  await press("Profile and settings");
  await press("Dark", "radio");

  expect(screen.getByText("Settings")).toHaveStyle({ color: darkTheme.colors.main });
  expect(services.display.applyTheme).toHaveBeenLastCalledWith("dark", darkTheme.colors.page);
});

test("sign-out returns to Sign-in and clears the device", async () => {
  const server = createMemoryServer();
  const { services, storedValues } = await renderApp(
    server,
    server.saveMember({ name: "Ana Reyes" }),
  );
  await press("Profile and settings");
  await press("Sign out");
  await screen.findByText("Sign out?");
  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1)!);
  await screen.findByText("Welcome to Kithline");
  await flushUpdates();

  expect(await services.tokenVault.readToken()).toBeNull();
  expect([...storedValues.values()].join()).not.toContain("Ana Reyes");
});
