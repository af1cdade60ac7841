import { getPhoneWarning } from "@kithline/domain/contacts/phones";
import type { ShareableField } from "@kithline/domain/profile/card";
import EyeIcon from "lucide-react-native/icons/eye";
import type { ReactNode } from "react";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Panel } from "shared/components/Panel";
import { ScrollPage } from "shared/components/ScrollPage";
import { Column } from "shared/components/Stack";
import { KEYBOARDS, TextField, type TextFieldProps } from "shared/components/TextField";
import { Toggle } from "shared/components/Toggle";
import type { TopBarProps } from "shared/components/TopBar";
import { usePageDiscardGuard } from "shared/hooks/use-discard-guard";
import { useUser } from "store/session/use-user";
import { useProfileForm } from "../hooks/use-profile-form";
import { toggleSharedField } from "../shared-fields";
import { PhotoField } from "./PhotoField";
import { SocialLinksEditor } from "./SocialLinksEditor";
import { UnreachableCardNotice } from "./UnreachableCardNotice";

export function ProfileForm({
  onSaved,
  ...topBarProps
}: TopBarProps & { onSaved?: () => void }): ReactNode {
  const { region } = useUser();
  const form = useProfileForm(onSaved);
  const { values } = form;
  usePageDiscardGuard(form.hasUnsavedChanges);

  function setFieldShared(field: ShareableField, isShared: boolean): void {
    form.setValue("sharedFields", toggleSharedField(values.sharedFields, field, isShared));
  }

  function renderShareToggle(field: ShareableField, label: string): ReactNode {
    return (
      <Toggle
        isLabelHidden
        label={`Share ${label}`}
        value={values.sharedFields.includes(field)}
        onChange={(isShared) => setFieldShared(field, isShared)}
      />
    );
  }

  function getSharedFieldProps(field: ShareableField): Partial<TextFieldProps> {
    return { ...form.getTextFieldProps(field), accessory: renderShareToggle(field, field) };
  }

  function putEmailOnCard(email: string): void {
    form.setValue("email", email);
    setFieldShared("email", true);
  }

  const footer = (
    <>
      <Notice message={form.submitError ?? form.fieldErrorSummary} />
      <Button label="Save" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <ScrollPage {...topBarProps} footer={footer}>
      <Column gutter gap="lg">
        <Notice
          tone="neutral"
          icon={EyeIcon}
          message="Only your name is required. The switches choose what else your card shows."
        />
        <PhotoField
          person={values}
          onChange={(photoUrl) => form.setValue("photoUrl", photoUrl)}
          accessory={renderShareToggle("photoUrl", "photo")}
        />
        <TextField
          label="Name"
          autoComplete="name"
          {...KEYBOARDS.name}
          {...form.getTextFieldProps("name")}
        />
        <TextField
          label="Title"
          autoComplete="organization-title"
          {...getSharedFieldProps("title")}
        />
        <TextField
          label="Company"
          autoComplete="organization"
          {...getSharedFieldProps("company")}
        />
        <TextField
          label="Phone"
          autoComplete="tel"
          warning={getPhoneWarning(values.phone, region)}
          {...KEYBOARDS.phone}
          {...getSharedFieldProps("phone")}
        />
        <TextField
          label="Email"
          autoComplete="email"
          {...KEYBOARDS.email}
          {...getSharedFieldProps("email")}
        />
        <UnreachableCardNotice profile={values} onUseEmail={putEmailOnCard} />
        <TextField label="Bio" multiline {...getSharedFieldProps("bio")} />
        <SocialLinksEditor
          links={values.socialLinks}
          onChange={(links) => form.setValue("socialLinks", links)}
          accessory={renderShareToggle("socialLinks", "links")}
        />
        <Panel>
          <Toggle
            label="Let members find me"
            description="In Discover they see your name, role and photo, and nothing else."
            value={values.discoverable}
            onChange={(isDiscoverable) => form.setValue("discoverable", isDiscoverable)}
          />
        </Panel>
      </Column>
    </ScrollPage>
  );
}
