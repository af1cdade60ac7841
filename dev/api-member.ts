import type { Session } from "@kithline/domain/accounts/routes";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { signInWithVerifiedEmail } from "@kithline/server/features/accounts/sign-in";
import type { RunningServer } from "@kithline/server/server";
import { ApiClient } from "shared/api/api-client";
import { createAxiosTransport } from "shared/api/axios-transport";
import type { ProfileInput } from "./test-accounts";

/** A signed-in member who calls the API over HTTP, for seeding, tests and benchmarks. */
export interface ApiMember extends Session {
  id: string;
  email: string;
  api: ApiClient;
}

export function createApiClient(serverUrl: string, token: string | null = null): ApiClient {
  const api = new ApiClient({
    transport: createAxiosTransport(serverUrl),
    getDeviceTime: Date.now,
  });
  api.setToken(token);
  return api;
}

export async function createApiMember(
  { context }: RunningServer,
  email: string,
  profile: ProfileInput,
): Promise<ApiMember> {
  const { token } = await signInWithVerifiedEmail(context, email);
  const api = createApiClient(context.config.PUBLIC_URL, token);
  const user = await api.call(profileRoutes.updateProfile, profile);
  return { id: user.id, email, token, user, api };
}
