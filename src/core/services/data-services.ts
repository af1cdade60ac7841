import type { Route } from "@kithline/domain/api/route";
import type { MediaType } from "@kithline/domain/media/media";
import type { Notifier } from "./notifier";

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  /** Resolves to one value per key, with `null` for a missing key. */
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly [key: string, value: string][]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export interface TokenVault {
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface PickedMedia {
  uri: string;
  mediaType: MediaType;
}

/** A Blob in a browser, and React Native's `{uri, name, type}` descriptor on a phone. */
export type UploadBody = Blob | { uri: string; name: string; type: string };

/** Keeps picked files until they are uploaded. A picker's own copy does not survive a restart. */
export interface AttachmentStorage {
  saveAttachment(fileName: string, sourceUri: string): Promise<void>;
  /** Resolves to an address that images and players can load during this run of the app. */
  getLocalUri(fileName: string): Promise<string>;
  getUploadBody(fileName: string): Promise<UploadBody>;
  removeAttachment(fileName: string): Promise<void>;
}

export interface ApiRequest {
  route: Route;
  input: object;
  token: string | null;
  idempotencyKey?: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface UploadRequest {
  body: UploadBody;
  token: string | null;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface ApiResponse {
  status: number;
  data: unknown;
  serverTime?: number;
}

/** Resolves for every HTTP status, and rejects only when no response arrives. */
export interface ApiTransport {
  sendRequest(request: ApiRequest): Promise<ApiResponse>;
  sendUpload(request: UploadRequest): Promise<ApiResponse>;
}

export interface SocketConnection {
  /** Besides the server's events, it emits `connect` and `disconnect`. */
  subscribe(event: string, listener: (payload: unknown) => void): Unsubscribe;
  /** Rejects at once while disconnected, and after a timeout when no acknowledgement arrives. */
  emitWithAck(event: string, payload: object): Promise<unknown>;
  reconnect(): void;
  close(): void;
}

/** What the store needs from its platform. None of it is React, so the store also runs in Node. */
export interface DataServices {
  /** The server's public address, without a trailing slash. */
  serverUrl: string;
  transport: ApiTransport;
  connectSocket(token: string): SocketConnection;
  storage: KeyValueStorage;
  tokenVault: TokenVault;
  attachments: AttachmentStorage;
  notifier: Notifier;
  /** Deletes cached pictures, picked files and exports. */
  clearFileCaches(): Promise<void>;
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** The device's clock in epoch milliseconds. */
  getDeviceTime(): number;
  getDeviceLocale(): { region: string | null; timeZone: string };
}
