import type { ContactDraft } from "@kithline/domain/formats/contact-draft";
import type { ReactNode } from "react";
import { useMeetingForm } from "../hooks/use-meeting-form";
import { useNewScan } from "../hooks/use-new-scan";
import { DetailsPreview } from "./DetailsPreview";

export function ForeignCodeSheet({ draft }: { draft: ContactDraft }): ReactNode {
  const scan = useNewScan();
  const meeting = useMeetingForm(scan.at);
  return (
    <DetailsPreview
      title="Scanned card"
      description={
        draft.name ? "Check the details before you add them." : "This code has no name, so add one."
      }
      scan={scan}
      meeting={meeting}
      details={draft}
    />
  );
}
