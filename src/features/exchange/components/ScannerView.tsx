import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import KeyboardIcon from "lucide-react-native/icons/keyboard";
import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useDrawer, useIsDrawerOpen } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useServices } from "core/services/use-services";
import { darkTheme } from "core/theme/theme";
import { ThemeContext, useTheme } from "core/theme/use-theme";
import { IconButton } from "shared/components/IconButton";
import { showToast } from "shared/components/Toast";
import { TopBar } from "shared/components/TopBar";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useKeepAwake } from "shared/hooks/use-keep-awake";
import { CodeCamera } from "./CodeCamera";
import { CodeEntrySheet } from "./CodeEntrySheet";

interface ScannerViewProps {
  title: string;
  /** Shown under the top bar. */
  status?: ReactNode;
  /** Receives the text of each scanned or typed code. Scanning pauses while the drawer is open. */
  onScan: (text: string) => void;
  /** Receives the text of the last scanned code once it has left the camera's view. */
  onOutOfView?: (text: string) => void;
  /** Shows results under the camera, in the member's theme, for scanning without the drawer. */
  panel?: ReactNode;
}

/** The camera with its top bar and manual entry. It is dark in both themes. */
export function ScannerView({
  title,
  status,
  onScan,
  onOutOfView,
  panel,
}: ScannerViewProps): ReactNode {
  const theme = useTheme();
  const services = useServices();
  const { goBack } = useAppNavigation();
  const { openDrawer } = useDrawer();
  const isDrawerOpen = useIsDrawerOpen();
  const isFocused = useIsFocused();
  const [typedCode, setTypedCode] = useState("");
  useKeepAwake();

  function submitTypedCode(code: string): void {
    setTypedCode(code);
    onScan(code);
  }

  function openCodeEntry(): void {
    openDrawer(<CodeEntrySheet initialCode={typedCode} onSubmit={submitTypedCode} />);
  }

  const scanPicture = useAsyncAction(
    async () => {
      const texts = await services.scanSavedPicture();
      if (texts?.[0]) onScan(texts[0]);
      else if (texts) showToast("No QR code found. Try a sharper or closer picture.");
    },
    () => showToast("That picture couldn't be read."),
  );

  const header = (
    <>
      <TopBar
        title={title}
        left={<IconButton icon={XIcon} label="Close scanner" onPress={goBack} />}
        right={<IconButton icon={KeyboardIcon} label="Enter a code" onPress={openCodeEntry} />}
      />
      {status}
    </>
  );
  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <CodeCamera
        header={header}
        footer={panel ? <ThemeContext value={theme}>{panel}</ThemeContext> : null}
        isPaused={isDrawerOpen}
        onScan={onScan}
        onOutOfView={onOutOfView}
        onEnterCode={openCodeEntry}
        onChoosePicture={() => scanPicture.run()}
      />
    </ThemeContext>
  );
}
