import type { Session } from "@kithline/domain/accounts/routes";
import { onTestFinished } from "vitest";
import { startTestDevice } from "./test-device";

/** Starts a device for the calling test, and closes it when that test ends. */
export async function startScopedDevice(
  { url }: { url: string },
  session: Session,
  storedValues?: Record<string, string>,
) {
  const device = await startTestDevice(url, session, storedValues);
  onTestFinished(device.close);
  return device;
}
