import { type Circle, CIRCLE_VISIBILITIES } from "@kithline/domain/circles/circle";
import { createCircle, updateCircle } from "@kithline/domain/circles/commands";
import { circleFieldsSchema } from "@kithline/domain/circles/routes";
import { createId } from "@kithline/domain/ids";
import { pickChangedFields } from "@kithline/domain/objects";
import type { ReactNode } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { ChipSelect } from "shared/components/ChipSelect";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { TextField } from "shared/components/TextField";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { useForm } from "shared/hooks/use-form";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { type DisplayedCircle, getCircleKind } from "../circle-display";

const NEW_CIRCLE_VALUES: DisplayedCircle = { name: "", description: "", visibility: "private" };

const VISIBILITY_OPTIONS = CIRCLE_VISIBILITIES.map((visibility) => ({
  ...getCircleKind({ ...NEW_CIRCLE_VALUES, visibility }),
  value: visibility,
}));

const VISIBILITY_HINTS: Record<Circle["visibility"], string> = {
  private: "Only people you invite or admit can join.",
  public: "Anyone on Kithline can find it, join, and see its members and posts.",
};

interface CircleFormSheetProps {
  /** Omitted for a new circle. */
  circle?: Circle;
  onSaved?: (circleId: string) => void;
}

export function CircleFormSheet({ circle, onSaved }: CircleFormSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const { name, description, visibility } = circle ?? NEW_CIRCLE_VALUES;
  const form = useForm({
    initialValues: { name, description, visibility },
    schema: circleFieldsSchema,
    async onSubmit(fields) {
      const id = circle?.id ?? createId();
      if (circle) {
        await dispatch(submitCommand(updateCircle, { id, ...pickChangedFields(circle, fields) }));
      } else {
        await dispatch(submitCommand(createCircle, { id, ...fields }));
      }
      closeDrawer();
      onSaved?.(id);
    },
  });
  useSheetDiscardGuard(form.hasUnsavedChanges);

  return (
    <Sheet title={circle ? "Edit circle" : "New circle"}>
      <TextField
        autoFocus={!circle}
        label="Name"
        placeholder="Investors, alumni, book club"
        autoCapitalize="words"
        {...form.getTextFieldProps("name")}
      />
      <TextField
        multiline
        label="Description"
        placeholder="What brings these people together?"
        {...form.getTextFieldProps("description")}
      />
      {!circle?.isDetached && (
        <Column>
          <ChipSelect
            label="Visibility"
            options={VISIBILITY_OPTIONS}
            value={form.values.visibility}
            onChange={(value) => form.setValue("visibility", value)}
          />
          <Text variant="small" color="hint">
            {VISIBILITY_HINTS[form.values.visibility]}
          </Text>
        </Column>
      )}
      <DrawerFooter>
        <Notice message={form.submitError} />
        <Button
          label={circle ? "Save" : "Create circle"}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </DrawerFooter>
    </Sheet>
  );
}
