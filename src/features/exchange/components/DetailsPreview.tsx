import { saveScannedDetails } from "@kithline/domain/exchange/commands";
import { type ScannedDetails, scannedDetailsSchema } from "@kithline/domain/exchange/routes";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { Column } from "shared/components/Stack";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { type Form, useForm } from "shared/hooks/use-form";
import { buildCommandCall } from "store/sync/command-call";
import type { MeetingForm } from "../hooks/use-meeting-form";
import type { ScanIdentity } from "../hooks/use-new-scan";
import { useSamePerson } from "../hooks/use-same-person";
import { useSavedToast } from "../hooks/use-saved-toast";
import { DetailsFields } from "./DetailsFields";
import { MeetingFields } from "./MeetingFields";
import { SamePersonQuestion } from "./SamePersonQuestion";

interface DetailsPreviewProps {
  title: string;
  description: string;
  scan: ScanIdentity;
  meeting: MeetingForm;
  details: ScannedDetails;
  /** The refused outbox entry that this scan finishes. */
  replacedEntryId?: string;
}

/** An editable preview, for details that no member's card stands behind. */
export function DetailsPreview({
  title,
  description,
  scan,
  meeting,
  details,
  replacedEntryId,
}: DetailsPreviewProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const showSavedToast = useSavedToast();
  const form: Form<ScannedDetails> = useForm<ScannedDetails, ScannedDetails>({
    initialValues: {
      ...details,
      title: details.title ?? "",
      company: details.company ?? "",
      email: details.email ?? "",
      phone: details.phone ?? "",
    },
    schema: scannedDetailsSchema,
    onSubmit: saveDetails,
  });
  const samePerson = useSamePerson(form.values, scan.id, { isCertainMatchPreselected: true });
  useSheetDiscardGuard(form.hasUnsavedChanges || meeting.hasChanges);

  async function saveDetails(editedDetails: ScannedDetails): Promise<void> {
    const input = { ...scan, details: editedDetails, sameAsId: samePerson.confirmedContactId };
    const result = await meeting.submit(scan.contactId, (options) =>
      buildCommandCall(saveScannedDetails, { ...input, ...options }, { replacedEntryId }),
    );
    closeDrawer();
    showSavedToast(result, editedDetails.name);
  }

  // A bare profile link has no name, and the matching contact already does.
  function setIsSamePerson(isSamePerson: boolean): void {
    samePerson.setIsSamePerson(isSamePerson);
    const savedName = samePerson.match?.person.name;
    if (isSamePerson && savedName && !form.values.name) form.setValue("name", savedName);
  }

  return (
    <Sheet title={title} description={description}>
      <SamePersonQuestion choice={{ ...samePerson, setIsSamePerson }} />
      <Column>
        <DetailsFields form={form} />
        <MeetingFields form={meeting} />
      </Column>
      <DrawerFooter>
        <Notice message={form.submitError ?? form.fieldErrorSummary} />
        <Button
          icon={UserPlusIcon}
          label={samePerson.isSamePerson ? "Update contact" : "Add"}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </DrawerFooter>
    </Sheet>
  );
}
