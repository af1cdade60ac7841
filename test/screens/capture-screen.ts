import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

const OUTPUT_DIRECTORY = "screens";
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const GAP = 16;
// The drawer follows a resize only after two layout passes.
const LAYOUT_DELAY_MS = 200;
const THEME_EVENT_DELAY_MS = 50;
const THEME_TIMEOUT_MS = 3_000;

async function listSeriousViolations(page: Page) {
  const builder = new AxeBuilder({ page }).options({ resultTypes: ["violations"] }).setLegacyMode();
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

/** Returns `undefined` on the server's own pages, whose theme is plain CSS. */
function readAppTheme(page: Page) {
  return page.evaluate(() => {
    const appBackground = [...document.querySelectorAll("#root div")]
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((color) => color.startsWith("rgb("));
    if (!appBackground) return undefined;
    const redChannel = Number(/\d+/.exec(appBackground));
    return redChannel < 128 ? "dark" : "light";
  });
}

async function applyTheme(page: Page, colorScheme: "dark" | "light") {
  // Chromium drops the change event if a render reads the media query first, so this retries.
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === "dark" ? "light" : "dark" });
    await page.waitForTimeout(THEME_EVENT_DELAY_MS);
    await page.emulateMedia({ colorScheme });
    await expect
      .poll(async () => (await readAppTheme(page)) ?? colorScheme, { timeout: THEME_TIMEOUT_MS })
      .toBe(colorScheme);
  }).toPass({ timeout: 10 * THEME_TIMEOUT_MS });
}

async function saveOverview(name: string, screenshots: { input: Buffer; width: number }[]) {
  let left = GAP;
  const overlays = screenshots.map(({ input, width }) => {
    const overlay = { input, left, top: GAP };
    left += width + GAP;
    return overlay;
  });
  const height = Math.max(...VIEWPORTS.map((viewport) => viewport.height)) + 2 * GAP;
  await sharp({ create: { width: left, height, channels: 3, background: "#8A8A93" } })
    .composite(overlays)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

/**
 * Saves the page in both themes at both widths under `screens/<name>/`, and all four side by side
 * as `screens/<name>.png`. It fails on a serious accessibility finding.
 */
export async function captureScreen(page: Page, name: string) {
  await mkdir(path.join(OUTPUT_DIRECTORY, name), { recursive: true });
  const screenshots = [];
  for (const colorScheme of ["dark", "light"] as const) {
    await applyTheme(page, colorScheme);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const input = await page.screenshot();
      await writeFile(
        path.join(OUTPUT_DIRECTORY, name, `${colorScheme}-${viewport.width}.png`),
        input,
      );
      screenshots.unshift({ input, width: viewport.width });
    }
    expect.soft(await listSeriousViolations(page), `${name} in ${colorScheme}`).toEqual([]);
  }
  await saveOverview(name, screenshots);
}
