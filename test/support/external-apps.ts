import type { Page } from "@playwright/test";

/** Records the links that the page hands to other apps, instead of opening them. */
export async function recordOpenedUrls(page: Page) {
  const urls: string[] = [];
  await page.exposeFunction("recordOpenedUrl", (url: string) => urls.push(url));
  await page.evaluate("void (window.open = (url) => window.recordOpenedUrl(url))");
  return urls;
}

export function returnToApp(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}
