import { useEffect } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { LinkedCode } from "../hooks/use-linked-code";
import { ScannedCodeSheet } from "./ScannedCodeSheet";

/** Opens a linked code in the same sheet as a scanned one, over whichever page is showing. */
export function LinkedCodeOpener({ code, clearCode }: LinkedCode): null {
  const { openDrawer } = useDrawer();
  useEffect(() => {
    if (!code) return;
    openDrawer(<ScannedCodeSheet text={code} isScanned={false} />);
    clearCode();
  }, [clearCode, code, openDrawer]);
  return null;
}
