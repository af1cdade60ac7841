import { parseCode } from "@kithline/domain/codes/codes";
import type { ReactNode } from "react";
import * as z from "zod";
import { useDrawer } from "core/drawer/use-drawer";
import { CodeForm } from "shared/components/CodeForm";
import { Sheet } from "shared/components/Sheet";

const anyCodeSchema = z
  .string()
  .refine((text) => parseCode(text) !== null, "A code is a letter and four groups of four.");

interface CodeEntrySheetProps {
  /** The code that was typed last, so that a mistake in it can be corrected. */
  initialCode: string;
  onSubmit: (text: string) => void;
}

export function CodeEntrySheet({ initialCode, onSubmit }: CodeEntrySheetProps): ReactNode {
  const { closeDrawer } = useDrawer();

  function submitCode(code: string): void {
    closeDrawer();
    onSubmit(code);
  }

  return (
    <Sheet title="Enter a code" description="Type the code under their QR, or paste a link.">
      <CodeForm codeSchema={anyCodeSchema} initialCode={initialCode} onSubmit={submitCode} />
    </Sheet>
  );
}
