import {
  completeUrl,
  detectLinkType,
  SOCIAL_LINK_LABELS,
  SOCIAL_LINK_TYPES,
  type SocialLink,
  socialLinkInputSchema,
} from "@kithline/domain/profile/social-links";
import type { ReactNode } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { ChipSelect } from "shared/components/ChipSelect";
import { Sheet } from "shared/components/Sheet";
import { KEYBOARDS, TextField } from "shared/components/TextField";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { useForm } from "shared/hooks/use-form";

const TYPE_OPTIONS = SOCIAL_LINK_TYPES.map((type) => ({
  value: type,
  label: SOCIAL_LINK_LABELS[type],
}));

interface SocialLinkSheetProps {
  link?: SocialLink;
  onSave: (link: SocialLink) => void;
}

export function SocialLinkSheet({ link, onSave }: SocialLinkSheetProps): ReactNode {
  const { closeDrawer } = useDrawer();
  // The type follows the address until the user picks one.
  const chosenType = link && link.type !== detectLinkType(link.url) ? link.type : undefined;
  const form = useForm({
    initialValues: { url: link?.url ?? "", type: chosenType },
    schema: socialLinkInputSchema,
    async onSubmit(savedLink) {
      onSave(savedLink);
      closeDrawer();
    },
  });
  useSheetDiscardGuard(form.hasUnsavedChanges);

  return (
    <Sheet title={link ? "Edit link" : "Add link"}>
      <TextField
        autoFocus
        label="Address"
        placeholder="linkedin.com/in/you"
        onSubmitEditing={form.submit}
        {...KEYBOARDS.url}
        {...form.getTextFieldProps("url")}
      />
      <ChipSelect
        label="Type"
        options={TYPE_OPTIONS}
        value={form.values.type ?? detectLinkType(completeUrl(form.values.url.trim()))}
        onChange={(type) => form.setValue("type", type)}
      />
      <DrawerFooter>
        <Button label="Done" onPress={form.submit} />
      </DrawerFooter>
    </Sheet>
  );
}
