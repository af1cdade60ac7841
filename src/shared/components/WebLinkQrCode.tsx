import { buildWebLink, formatCode } from "@kithline/domain/codes/codes";
import type { ReactNode } from "react";
import { useServices } from "core/services/use-services";
import { QrCode } from "./QrCode";
import { Column } from "./Stack";
import { Text } from "./Text";

interface WebLinkQrCodeProps {
  label: string;
  code: string;
  size: number;
}

/** The web link of `code` as a QR code, above the form in which it is typed. */
export function WebLinkQrCode({ code, ...qrCodeProps }: WebLinkQrCodeProps): ReactNode {
  const { serverUrl } = useServices();
  return (
    <Column align="center" gap="md">
      <QrCode {...qrCodeProps} value={buildWebLink(serverUrl, code)} />
      <Text selectable variant="small" color="secondary">
        {formatCode(code)}
      </Text>
    </Column>
  );
}
