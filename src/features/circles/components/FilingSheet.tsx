import type { Circle } from "@kithline/domain/circles/circle";
import type { Contact } from "@kithline/domain/contacts/contact";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { Notice } from "shared/components/Notice";
import { buildCheckboxRowProps } from "shared/components/PersonRow";
import { Sheet } from "shared/components/Sheet";
import { showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { submitCommands } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { formatCircleSummary } from "../circle-display";
import { buildFilingCalls } from "../filing";
import { useCircles } from "../hooks/use-circles";
import { CircleFormSheet } from "./CircleFormSheet";
import { CircleRow } from "./CircleRow";

export function FilingSheet({ contacts }: { contacts: readonly Contact[] }): ReactNode {
  const dispatch = useAppDispatch();
  const circles = useCircles();
  const { openDrawer, closeDrawer } = useDrawer();
  // Only toggled circles are saved, so one that holds some of the contacts is left as it is.
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  useSheetDiscardGuard(choices.size > 0);

  const save = useAsyncAction(async () => {
    const calls = circles.flatMap((circle) => {
      const isFiled = choices.get(circle.id);
      return isFiled === undefined ? [] : buildFilingCalls(circle, contacts, isFiled);
    });
    if (calls.length > 0) {
      await dispatch(submitCommands(calls));
      showToast("Circles updated.");
    }
    closeDrawer();
  });

  function setChoice(circleId: string, isFiled: boolean): void {
    setChoices((current) => new Map(current).set(circleId, isFiled));
  }

  function renderCircle(circle: Circle): ReactNode {
    const filedCount = contacts.filter(({ circleIds }) => circleIds.includes(circle.id)).length;
    const isFiled = choices.get(circle.id) ?? filedCount === contacts.length;
    const isPartial = filedCount > 0 && !isFiled && !choices.has(circle.id);
    return (
      <CircleRow
        key={circle.id}
        circle={circle}
        subtitle={
          isPartial ? `Has ${filedCount.toLocaleString()} of them` : formatCircleSummary(circle)
        }
        hasDivider={false}
        {...buildCheckboxRowProps(isFiled)}
        onPress={() => setChoice(circle.id, !isFiled)}
      />
    );
  }

  return (
    <Sheet
      isList
      title="Add to circles"
      description="Only you see how you file your contacts. Nobody is invited."
    >
      <ListRow
        leading={<IconBadge icon={PlusIcon} />}
        title="New circle"
        hasDivider={false}
        onPress={() => openDrawer(<CircleFormSheet onSaved={(id) => setChoice(id, true)} />)}
      />
      {circles.map(renderCircle)}
      <DrawerFooter>
        <Notice message={save.errorMessage} />
        <Button label="Save" isLoading={save.isPending} onPress={() => save.run()} />
      </DrawerFooter>
    </Sheet>
  );
}
