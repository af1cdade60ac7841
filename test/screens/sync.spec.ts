import { saveBio } from "../support/account-actions";
import { getText, tap } from "../support/app-actions";
import { test } from "../support/browser-fixtures";
import { captureScreen } from "./capture-screen";

test("a change that the server cannot take yet", async ({ openApp, server }) => {
  const json = { code: "rate_limited", message: "Too many changes. Try again in a minute." };
  const page = await openApp(await server.createMember());
  await page.route("**/me", (route) =>
    route.request().postData()?.includes("bio")
      ? route.fulfill({ status: 429, json })
      : route.fallback(),
  );
  await saveBio(page, "I run partnerships at Fieldnote.");
  await tap(page, "Review");
  await getText(page, json.message).waitFor();
  await captureScreen(page, "unsent-changes-server-failure");
});
