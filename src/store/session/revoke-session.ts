import { accountRoutes } from "@kithline/domain/accounts/routes";
import type { DataServices } from "core/services/data-services";
import { ApiClient } from "shared/api/api-client";
import { isOfflineError } from "shared/api/api-errors";

/** Revokes `token` now, or when the connection returns. It waits in memory, never on disk. */
export async function revokeSession(services: DataServices, token: string | null): Promise<void> {
  const api = new ApiClient(services);
  api.setToken(token);

  /** Resolves to whether the server answered. */
  function sendRevocation(): Promise<boolean> {
    return api.call(accountRoutes.signOut, {}).then(
      () => true,
      (error: unknown) => !isOfflineError(error),
    );
  }

  if (await sendRevocation()) return;
  const unsubscribe = services.subscribeToConnectivity(async (isConnected) => {
    if (isConnected && (await sendRevocation())) unsubscribe();
  });
}
