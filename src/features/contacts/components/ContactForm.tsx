import { getPhoneWarning } from "@kithline/domain/contacts/phones";
import type { ReactNode } from "react";
import { PlaceField } from "features/places";
import { SocialLinksEditor } from "features/profile";
import { Button } from "shared/components/Button";
import { DateTimeField } from "shared/components/DateTimeField";
import { Notice } from "shared/components/Notice";
import { ScrollPage } from "shared/components/ScrollPage";
import { Column } from "shared/components/Stack";
import { KEYBOARDS, TextField } from "shared/components/TextField";
import { usePageDiscardGuard } from "shared/hooks/use-discard-guard";
import type { Form } from "shared/hooks/use-form";
import { useNow } from "shared/hooks/use-now";
import { formatInstant } from "shared/utils/dates";
import { useUser } from "store/session/use-user";
import type { ContactFormValues } from "../contact-form";
import { ContactMethodFields } from "./ContactMethodFields";
import { IntroducerField } from "./IntroducerField";

interface ContactFormProps {
  title: string;
  form: Form<ContactFormValues>;
  /** Omitted for a new contact. */
  contactId?: string;
  header?: ReactNode;
  /** Stays in view above Save. */
  warning?: ReactNode;
}

export function ContactForm({
  title,
  form,
  contactId,
  header,
  warning,
}: ContactFormProps): ReactNode {
  const { region } = useUser();
  const now = useNow();
  const { values } = form;
  usePageDiscardGuard(form.hasUnsavedChanges);

  const footer = (
    <>
      {warning}
      <Notice message={form.submitError ?? form.fieldErrorSummary} />
      <Button label="Save" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <ScrollPage title={title} footer={footer}>
      <Column gutter gap="lg">
        {header}
        <TextField
          label="Name"
          autoFocus={!contactId}
          autoComplete="off"
          {...KEYBOARDS.name}
          {...form.getTextFieldProps("name")}
        />
        <TextField label="Title" autoCapitalize="words" {...form.getTextFieldProps("title")} />
        <TextField label="Company" {...KEYBOARDS.name} {...form.getTextFieldProps("company")} />
        <ContactMethodFields
          form={form}
          kind="phone"
          getWarning={(phone) => getPhoneWarning(phone, region)}
        />
        <ContactMethodFields form={form} kind="email" />
        <PlaceField label="Where we met" {...form.getTextFieldProps("place")} />
        <TextField label="Notes" multiline {...form.getTextFieldProps("notes")} />
        <DateTimeField
          label="Connected on"
          mode="date"
          value={values.connectedAt}
          max={formatInstant(now.endOf("day"))}
          error={form.getError("connectedAt")}
          onChange={(instant) => form.setValue("connectedAt", instant)}
        />
        <IntroducerField
          contactId={contactId}
          introducerId={values.introducedById}
          onChange={(id) => form.setValue("introducedById", id)}
        />
        <SocialLinksEditor
          links={values.socialLinks}
          onChange={(links) => form.setValue("socialLinks", links)}
        />
      </Column>
    </ScrollPage>
  );
}
