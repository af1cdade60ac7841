import type { Contact } from "@kithline/domain/contacts/contact";
import { restoreContacts } from "@kithline/domain/contacts/deletion-commands";
import { LIMITS } from "@kithline/domain/limits";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { ScrollPage } from "shared/components/ScrollPage";
import { showErrorToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { formatDate, formatInstant, parseInstant } from "shared/utils/dates";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

export function DeletedContact({
  contact,
  deletedAt,
}: {
  contact: Contact;
  deletedAt: string;
}): ReactNode {
  const dispatch = useAppDispatch();
  const restore = useAsyncAction(
    () => dispatch(submitCommand(restoreContacts, { ids: [contact.id] })),
    showErrorToast,
  );
  const purgeTime = parseInstant(deletedAt).plus({ days: LIMITS.deletedContactRetentionDays });
  return (
    <ScrollPage>
      <EmptyState
        icon={TrashIcon}
        title={`${contact.name} was deleted`}
        message={`You can restore them, with their notes and timeline, until ${formatDate(formatInstant(purgeTime))}.`}
      >
        <Button label="Restore" isLoading={restore.isPending} onPress={() => restore.run()} />
      </EmptyState>
    </ScrollPage>
  );
}
