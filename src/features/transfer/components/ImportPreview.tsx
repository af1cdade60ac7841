import type { DateOrder } from "@kithline/domain/formats/date-text";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import { type ReactNode, useState } from "react";
import { useServices } from "core/services/use-services";
import { Button } from "shared/components/Button";
import { IconButton } from "shared/components/IconButton";
import { Notice } from "shared/components/Notice";
import { Page } from "shared/components/Page";
import { SkeletonList } from "shared/components/Skeleton";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useDiscardPrompt, usePageDiscardGuard } from "shared/hooks/use-discard-guard";
import { formatCount } from "shared/utils/format";
import { useAppDispatch } from "store/use-store";
import { useImportPlan } from "../hooks/use-import-plan";
import { useImportSelection } from "../hooks/use-import-selection";
import type { ChosenSource } from "../hooks/use-import-sources";
import { type SavedImport, saveImport } from "../import-thunks";
import { ColumnsNotice } from "./ColumnsNotice";
import { DateQuestion } from "./DateQuestion";
import { PreviewList } from "./PreviewList";

interface ImportPreviewProps {
  chosen: ChosenSource;
  onCancel: () => void;
  onSaved: (savedImport: SavedImport) => void;
}

export function ImportPreview({ chosen, onCancel, onSaved }: ImportPreviewProps): ReactNode {
  const dispatch = useAppDispatch();
  const { playHaptic } = useServices();
  const [source, setSource] = useState(chosen.source);
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const { plan, ambiguousDate, isPending } = useImportPlan(source, dateOrder);
  const selection = useImportSelection(plan, chosen.selectsNewPeople);

  const confirmDiscard = useDiscardPrompt();
  const hasChoices = selection.hasChoices || source !== chosen.source || dateOrder !== undefined;
  const cancel = (): void => (hasChoices ? confirmDiscard(onCancel) : onCancel());
  usePageDiscardGuard(hasChoices, cancel);

  const saving = useAsyncAction(async () => {
    onSaved(await dispatch(saveImport(selection.listDrafts(), chosen.name)));
    playHaptic("success");
  });

  const selectedCount = selection.selectedPeople.size;
  function getDisabledLabel(): string | undefined {
    if (isPending) return "Checking for duplicates";
    if (selectedCount === 0)
      return plan?.newPeople.length ? "Choose who to import" : "Nobody new to import";
    return ambiguousDate && !dateOrder ? "Answer the date question" : undefined;
  }
  const disabledLabel = getDisabledLabel();

  const footer = (
    <>
      <Notice message={saving.errorMessage} />
      <Button
        label={disabledLabel ?? `Import ${formatCount(selectedCount, "contact")}`}
        disabled={!!disabledLabel}
        isLoading={isPending || saving.isPending}
        onPress={() => saving.run()}
      />
    </>
  );

  return (
    <Page
      title="Preview"
      left={<IconButton icon={ChevronLeftIcon} label="Back" onPress={cancel} />}
      footer={footer}
    >
      {plan ? (
        <PreviewList plan={plan} sourceName={chosen.name} selection={selection}>
          {!!ambiguousDate && (
            <DateQuestion dateText={ambiguousDate} value={dateOrder} onChange={setDateOrder} />
          )}
          {"columns" in source && (
            <ColumnsNotice
              columns={source.columns}
              onChange={(columns) => setSource({ ...source, columns })}
            />
          )}
        </PreviewList>
      ) : (
        <SkeletonList />
      )}
    </Page>
  );
}
