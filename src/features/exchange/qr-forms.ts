import { buildAppLink, buildWebLink, formatCode } from "@kithline/domain/codes/codes";
import { buildOfflineCard } from "@kithline/domain/exchange/offline-card";
import type { Card } from "@kithline/domain/profile/card";
import type { SelectOption } from "shared/components/ChipSelect";
import type { Preference } from "store/preferences/slice";

export type QrForm = "app" | "web" | "offline";

export const QR_FORM_PREFERENCE: Preference<QrForm> = { key: "qrForm", defaultValue: "app" };

export const QR_FORM_OPTIONS: SelectOption<QrForm>[] = [
  { value: "app", label: "Kithline" },
  { value: "web", label: "Web link" },
  { value: "offline", label: "Offline card" },
];

interface QrContent {
  qrValue: string;
  /** What tapping the caption copies. */
  clipboard: { label: "Code" | "Link"; text: string };
  explanation?: string;
}

export function buildQrContent(
  form: QrForm,
  card: Card,
  shareToken: string,
  serverUrl: string,
): QrContent {
  const webLink = buildWebLink(serverUrl, shareToken);
  const code = { label: "Code", text: formatCode(shareToken) } as const;
  switch (form) {
    case "app":
      return { qrValue: buildAppLink(shareToken), clipboard: code };
    case "web":
      return {
        qrValue: webLink,
        clipboard: { label: "Link", text: webLink },
        explanation: "Any phone's camera opens your card, and they can send their details back.",
      };
    case "offline":
      return {
        qrValue: buildOfflineCard(card, webLink),
        clipboard: code,
        explanation:
          "Works with no signal. Your details are in the code, so a refresh can't recall them.",
      };
  }
}
