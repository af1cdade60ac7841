import type { Route, RouteInput, RouteResponse } from "@kithline/domain/api/route";
import type { UploadedMedia } from "@kithline/domain/media/media";
import type { ApiResponse, DataServices, UploadRequest } from "core/services/data-services";
import { createOfflineError, createResponseError } from "./api-errors";

const REQUEST_TIMEOUT_MS = 10_000;
const BULK_REQUEST_TIMEOUT_MS = 120_000;
// A slower response says too little about when the server stamped it.
const MAX_CLOCK_SAMPLE_DURATION_MS = 3_000;

interface CallOptions {
  idempotencyKey?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface ApiClientListeners {
  onUnauthorized(): void;
  onReachabilityChange(isReachable: boolean): void;
  onClockOffset(offsetMs: number): void;
}

/** Calls the routes in `domain/`. Every failure is a `DomainError` with a message fit to show. */
export class ApiClient {
  private token: string | null = null;

  constructor(
    private readonly services: Pick<DataServices, "transport" | "getDeviceTime">,
    private readonly listeners?: ApiClientListeners,
  ) {}

  setToken(token: string | null): void {
    this.token = token;
  }

  async call<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options: CallOptions = {},
  ): Promise<RouteResponse<R>> {
    const timeoutMs = route.isBulk ? BULK_REQUEST_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const request = { route, input, token: this.token, timeoutMs, ...options };
    const data = await this.readResponse(request, this.services.transport.sendRequest(request));
    return data as RouteResponse<R>;
  }

  async uploadMedia(upload: Omit<UploadRequest, "token">): Promise<UploadedMedia> {
    const request = { ...upload, token: this.token };
    const data = await this.readResponse(request, this.services.transport.sendUpload(request));
    return data as UploadedMedia;
  }

  private async readResponse(
    request: { token: string | null; signal?: AbortSignal },
    pendingResponse: Promise<ApiResponse>,
  ): Promise<unknown> {
    const startTime = this.services.getDeviceTime();
    const { status, data, serverTime } = await pendingResponse.catch(() => {
      if (!request.signal?.aborted) this.listeners?.onReachabilityChange(false);
      throw createOfflineError();
    });
    this.listeners?.onReachabilityChange(true);

    const endTime = this.services.getDeviceTime();
    if (serverTime && endTime - startTime < MAX_CLOCK_SAMPLE_DURATION_MS) {
      this.listeners?.onClockOffset(serverTime - endTime);
    }
    // A late 401 for an earlier session must not end the current one.
    if (status === 401 && request.token && request.token === this.token) {
      this.listeners?.onUnauthorized();
    }
    if (status >= 300) throw createResponseError(status, data);
    return data;
  }
}
