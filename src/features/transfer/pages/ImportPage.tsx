import { type ReactNode, useState } from "react";
import { ImportPreview } from "../components/ImportPreview";
import { ImportResult } from "../components/ImportResult";
import { SourceChooser } from "../components/SourceChooser";
import type { ChosenSource } from "../hooks/use-import-sources";
import type { SavedImport } from "../import-thunks";

type ImportStep = null | { chosen: ChosenSource } | { savedImport: SavedImport };

export function ImportPage(): ReactNode {
  const [step, setStep] = useState<ImportStep>(null);
  const restart = (): void => setStep(null);

  if (!step) return <SourceChooser onChosen={(chosen) => setStep({ chosen })} />;
  if ("savedImport" in step)
    return <ImportResult savedImport={step.savedImport} onUndone={restart} />;
  return (
    <ImportPreview
      chosen={step.chosen}
      onCancel={restart}
      onSaved={(savedImport) => setStep({ savedImport })}
    />
  );
}
