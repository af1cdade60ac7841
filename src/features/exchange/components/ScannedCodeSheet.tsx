import { classifyScannedText } from "@kithline/domain/exchange/scanned-text";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import { createElement, type ReactNode, use, useMemo } from "react";
import { type CodeSheetProps, FeaturesContext } from "core/features/feature";
import { ForeignCodeSheet } from "./ForeignCodeSheet";
import { ProfileCodeSheet } from "./ProfileCodeSheet";
import { ScanMessage } from "./ScanMessage";

function UnsupportedCode({ message }: { message: string }): ReactNode {
  return <ScanMessage icon={QrCodeIcon} title="No contact in this code" message={message} />;
}

interface ScannedCodeSheetProps extends Pick<CodeSheetProps, "isScanned"> {
  text: string;
}

/** Shows the sheet for the text of any code. Kithline's own go to the feature for their kind. */
export function ScannedCodeSheet({ text, isScanned }: ScannedCodeSheetProps): ReactNode {
  const features = use(FeaturesContext);
  const scanned = useMemo(() => classifyScannedText(text), [text]);

  switch (scanned.type) {
    case "code": {
      const [codeSheet] = features.flatMap((feature) => feature.codeSheets?.[scanned.kind] ?? []);
      if (codeSheet) return createElement(codeSheet, { code: scanned.code, isScanned });
      return <UnsupportedCode message="Ask them to open My QR in Kithline." />;
    }
    case "offlineCard":
      return (
        <ProfileCodeSheet
          code={scanned.shareToken}
          isScanned={isScanned}
          offlineCard={scanned.draft}
        />
      );
    case "foreignCard":
      return <ForeignCodeSheet draft={scanned.draft} />;
    case "unsupported":
      return <UnsupportedCode message={scanned.explanation} />;
  }
}
