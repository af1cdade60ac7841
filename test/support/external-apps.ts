import type { Page } from "@playwright/test";

/** Records the links that the page hands to other apps, instead of opening them. */
export async function recordOpenedUrls(page: Page) {
  const urls = await page.evaluateHandle(() => {
    const openedUrls = [];
    window.open = (url) => openedUrls.push(url);
    return openedUrls;
  });
  return () => urls.jsonValue();
}

export function returnToApp(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}
