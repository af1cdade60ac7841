import { getPhoneWarning } from "@kithline/domain/contacts/phones";
import type { ScannedDetails } from "@kithline/domain/exchange/routes";
import MailIcon from "lucide-react-native/icons/mail";
import PhoneIcon from "lucide-react-native/icons/phone";
import StickyNoteIcon from "lucide-react-native/icons/sticky-note";
import type { ReactNode } from "react";
import { DetailLine } from "shared/components/DetailLine";
import { Column, Row } from "shared/components/Stack";
import { KEYBOARDS, TextField } from "shared/components/TextField";
import { useDebouncedValue } from "shared/hooks/use-debounced-value";
import type { Form } from "shared/hooks/use-form";
import { useUser } from "store/session/use-user";
import { LinksLine } from "./CardSummary";

const PHONE_WARNING_DELAY_MS = 1_000;

export function DetailsFields({ form }: { form: Form<ScannedDetails> }): ReactNode {
  const { region } = useUser();
  const { phone, otherEmails, otherPhones, socialLinks, notes } = form.values;
  const debouncedPhone = useDebouncedValue(phone ?? "", PHONE_WARNING_DELAY_MS);
  return (
    <Column gap="md">
      <TextField label="Name" {...KEYBOARDS.name} {...form.getTextFieldProps("name")} />
      <Row gap="sm" align="flex-start">
        <Column fill>
          <TextField label="Title" {...KEYBOARDS.name} {...form.getTextFieldProps("title")} />
        </Column>
        <Column fill>
          <TextField label="Company" {...KEYBOARDS.name} {...form.getTextFieldProps("company")} />
        </Column>
      </Row>
      <TextField label="Email" {...KEYBOARDS.email} {...form.getTextFieldProps("email")} />
      <TextField
        label="Phone"
        warning={getPhoneWarning(debouncedPhone, region)}
        {...KEYBOARDS.phone}
        {...form.getTextFieldProps("phone")}
      />
      <DetailLine icon={MailIcon} text={otherEmails?.join(", ")} />
      <DetailLine icon={PhoneIcon} text={otherPhones?.join(", ")} />
      <LinksLine links={socialLinks} />
      <DetailLine icon={StickyNoteIcon} text={notes} />
    </Column>
  );
}
