import CloudCheckIcon from "lucide-react-native/icons/cloud-check";
import type { ReactNode } from "react";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { Page } from "shared/components/Page";
import { Text } from "shared/components/Text";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { selectOutboxEntries } from "store/sync/selectors";
import { iterateSendableEntries } from "store/sync/send-order";
import { syncNow } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { UnsentChangeRow } from "../components/UnsentChangeRow";

export function UnsentChangesPage(): ReactNode {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectOutboxEntries);
  const sync = useAsyncAction(() => dispatch(syncNow()));
  const refusedEntries = entries.filter((entry) => entry.refusal);
  const waitingEntries = entries.filter((entry) => !entry.refusal);
  const canSend = !iterateSendableEntries(entries).next().done;

  const footer = waitingEntries.length > 0 && (
    <>
      <Text variant="small" color="secondary" align="center">
        {canSend
          ? "Waiting changes are safe on this device, and send by themselves."
          : "The rest will be sent once you retry or discard what couldn't be saved."}
      </Text>
      {canSend && <Button label="Send now" isLoading={sync.isPending} onPress={() => sync.run()} />}
    </>
  );

  return (
    <Page title="Unsent changes" footer={footer}>
      {entries.length === 0 ? (
        <EmptyState
          icon={CloudCheckIcon}
          tone="accent"
          title="Everything is saved"
          message="Changes that you make without a signal wait here until they are sent."
        />
      ) : (
        <List
          data={[...refusedEntries, ...waitingEntries]}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => <UnsentChangeRow entry={item} />}
        />
      )}
    </Page>
  );
}
