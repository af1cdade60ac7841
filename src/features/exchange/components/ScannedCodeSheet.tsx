import { parseCode } from "@kithline/domain/codes/codes";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import { createElement, type ReactNode, use } from "react";
import { FeaturesContext } from "core/features/feature";
import { ScanMessage } from "./ScanMessage";

/** Hands the text of a code to the feature that handles its kind. */
export function ScannedCodeSheet({ text }: { text: string }): ReactNode {
  const features = use(FeaturesContext);
  const parsedCode = parseCode(text);
  const [codeSheet] = parsedCode
    ? features.flatMap((feature) => feature.codeSheets?.[parsedCode.kind] ?? [])
    : [];

  if (parsedCode && codeSheet) return createElement(codeSheet, { code: parsedCode.code });
  return (
    <ScanMessage
      icon={QrCodeIcon}
      title="Not a Kithline code"
      message="Ask them to open My QR in Kithline."
    />
  );
}
