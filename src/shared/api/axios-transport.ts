import { IDEMPOTENCY_KEY_HEADER, SERVER_TIME_HEADER } from "@kithline/domain/api/headers";
import { MEDIA_UPLOAD_PATH } from "@kithline/domain/media/media";
import { type AxiosResponse, create as createAxios } from "axios";
import type { ApiResponse, ApiTransport } from "core/services/data-services";

// An upload has no total timeout, because 100 MB on a slow link takes as long as it takes.
const UPLOAD_STALL_TIMEOUT_MS = 45_000;

function convertResponse({ status, data, headers }: AxiosResponse<unknown>): ApiResponse {
  return { status, data, serverTime: Number(headers[SERVER_TIME_HEADER]) || undefined };
}

export function createAxiosTransport(serverUrl: string): ApiTransport {
  const client = createAxios({ baseURL: serverUrl, validateStatus: null });

  function buildAuthorization(token: string | null): { authorization?: string } {
    return token ? { authorization: `Bearer ${token}` } : {};
  }

  return {
    async sendRequest({ route, input, token, idempotencyKey, timeoutMs, signal }) {
      const fields = new Map<string, unknown>(Object.entries(input));
      const url = route.path.replace(/:(\w+)/g, (_match, name: string) => {
        const value = String(fields.get(name));
        fields.delete(name);
        return encodeURIComponent(value);
      });
      const response = await client.request({
        method: route.method,
        url,
        params: route.query && Object.fromEntries(fields),
        data: route.body && Object.fromEntries(fields),
        headers: {
          ...buildAuthorization(token),
          [IDEMPOTENCY_KEY_HEADER]: idempotencyKey,
          // axios would otherwise label an empty POST as a form.
          "content-type": route.body ? "application/json" : false,
        },
        timeout: timeoutMs,
        signal,
      });
      return convertResponse(response);
    },

    async sendUpload({ body, token, signal, onProgress }) {
      const form = new FormData();
      form.append("file", body as Blob);
      const controller = new AbortController();
      const abort = (): void => controller.abort();
      signal.addEventListener("abort", abort);
      let stallTimer = setTimeout(abort, UPLOAD_STALL_TIMEOUT_MS);
      try {
        const response = await client.postForm(MEDIA_UPLOAD_PATH, form, {
          headers: buildAuthorization(token),
          signal: controller.signal,
          onUploadProgress({ progress = 0 }) {
            clearTimeout(stallTimer);
            stallTimer = setTimeout(abort, UPLOAD_STALL_TIMEOUT_MS);
            onProgress(progress);
          },
        });
        return convertResponse(response);
      } finally {
        clearTimeout(stallTimer);
      }
    },
  };
}
