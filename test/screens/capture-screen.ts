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

async function listSeriousViolations(page: Page) {
  const builder = new AxeBuilder({ page }).options({ resultTypes: ["violations"] }).setLegacyMode();
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

/** The app repaints in a later render. The server's own pages have no `#root` and follow at once. */
async function waitForTheme(page: Page, colorScheme: "dark" | "light") {
  await page.waitForFunction((isDarkExpected) => {
    const appBackground = [...document.querySelectorAll("#root div")]
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((color) => color.startsWith("rgb("));
    if (!appBackground) return true;
    const redChannel = Number(/\d+/.exec(appBackground));
    const isDark = redChannel < 128;
    return isDark === isDarkExpected;
  }, colorScheme === "dark");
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
    await page.emulateMedia({ colorScheme });
    await waitForTheme(page, colorScheme);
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
