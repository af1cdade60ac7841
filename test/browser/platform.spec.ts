import { getControl, getText, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { recordOpenedUrls } from "../support/external-apps";

test("Escape closes a sheet whose input has focus", async ({ openApp, server }) => {
  const page = await openApp(await server.createMember({ name: "Ana Reyes" }));
  await tap(page, "Scan");
  await tap(page, "Enter a code");
  await page.getByRole("dialog").getByRole("textbox").press("Escape");

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(getControl(page, "Close scanner")).toBeVisible();
});

test("a sheet that focuses its input as it opens rests on the bottom edge", async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createMember());
  await tap(page, "Add reminder");
  const saveButton = getControl(page, "Save");
  await saveButton.hover();

  const { y, height } = (await saveButton.boundingBox())!;
  expect(page.viewportSize()!.height - y - height).toBeCloseTo(16, -1);
});

test("a sheet that is taller than the screen keeps its button in view", async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createMember());
  await tap(page, "Add reminder");
  await page.setViewportSize({ width: 320, height: 320 });

  await expect(getText(page, "Who is it about?")).not.toBeInViewport();
  await expect(getControl(page, "Save")).toBeInViewport({ ratio: 1 });
});

test("Settings opens the server's privacy page", async ({ openApp, server }) => {
  const page = await openApp(await server.createMember({ name: "Ana Reyes" }));
  const listOpenedUrls = await recordOpenedUrls(page);
  await tap(page, "Profile and settings");
  await tap(page, /^Privacy/);
  await expect.poll(listOpenedUrls).toHaveLength(1);
  await page.goto((await listOpenedUrls())[0]);

  await expect(page.getByRole("heading", { name: "Privacy" })).toBeVisible();
  await expect(page.getByRole("link")).toHaveAttribute("href", "mailto:support@kithline.example");
});
