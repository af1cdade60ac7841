import type { MediaType } from "@kithline/domain/media/media";
import type { ThemePreference } from "@kithline/domain/profile/user";
import type { DataServices, PickedMedia, Unsubscribe } from "./data-services";
import type { TransferServices } from "./transfer-services";

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  copyText(text: string): Promise<void>;
  /** Resolves to `"copied"` where there is no share sheet and the text went to the clipboard. */
  shareText(text: string): Promise<"shared" | "copied">;
  shareTextFile(file: TextFile): Promise<void>;
  sharePng(base64: string, fileName: string): Promise<void>;
}

export interface ExternalApps {
  /** Resolves to `false` when no app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  /** Resolves to `false` where an app cannot open its own settings, as in a browser. */
  openSystemSettings(): Promise<boolean>;
  /** Opens the system's switch for exact alarms. Absent where there is none. */
  openAlarmSettings?: () => Promise<boolean>;
}

export interface MediaPicker {
  /** Resolves to `null` on cancel. Images come back as JPEG. Throws past a media limit. */
  pickMedia(options: { mediaTypes: MediaType[]; isSquare?: boolean }): Promise<PickedMedia | null>;
}

export interface Display {
  setFullBrightness(isEnabled: boolean): Promise<void>;
  /** Returns the function that releases the lock. The screen stays on while any lock is held. */
  acquireWakeLock(): () => void;
  /** Applies the theme to what the system draws: keyboards, pickers and the window background. */
  applyTheme(preference: ThemePreference, backgroundColor: string): void;
  hideSplashScreen(): void;
}

export interface AppleCredential {
  identityToken: string;
  nonce: string;
  authorizationCode?: string;
  name?: string;
}

export type HapticKind = "success" | "warning" | "error";

/** Everything that an entry point hands to the app. */
export interface AppServices extends DataServices, TransferServices {
  appVersion: string;
  sharing: Sharing;
  externalApps: ExternalApps;
  mediaPicker: MediaPicker;
  display: Display;
  playHaptic(kind: HapticKind): void;
  /** Resolves when the camera can decode QR codes. */
  prepareCodeDecoder(): Promise<void>;
  /** Asks for a picture and resolves to the text of each QR code in it, or `null` on cancel. */
  scanSavedPicture(): Promise<string[] | null>;
  /** Reports the link that launched the app, and each link that it is opened with afterwards. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  /** `null` where Sign in with Apple is unavailable. It resolves to `null` on cancel. */
  requestAppleCredential: (() => Promise<AppleCredential | null>) | null;
}
