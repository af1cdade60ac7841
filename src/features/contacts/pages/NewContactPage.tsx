import { createContact } from "@kithline/domain/contacts/commands";
import { createId } from "@kithline/domain/ids";
import { type ReactNode, useState } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useCurrentPlace } from "features/places";
import { useForm } from "shared/hooks/use-form";
import { useNow } from "shared/hooks/use-now";
import { countDaysSince } from "shared/utils/dates";
import { getServerNow, submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { ContactForm } from "../components/ContactForm";
import { DuplicateWarning } from "../components/DuplicateWarning";
import { buildFormValues, contactFormSchema } from "../contact-form";

export function NewContactPage(): ReactNode {
  const dispatch = useAppDispatch();
  const { replacePage } = useAppNavigation();
  const now = useNow();
  const { place, eventId, rememberPlace } = useCurrentPlace();
  const [id] = useState(createId);
  const [initialValues] = useState(() =>
    buildFormValues({ place, connectedAt: dispatch(getServerNow()) }),
  );

  const form = useForm({
    initialValues,
    schema: contactFormSchema,
    async onSubmit(fields, { connectedAt }) {
      const input = { ...fields, id, eventId: fields.place === place ? eventId : null };
      await dispatch(submitCommand(createContact, input));
      // A backdated contact says nothing about where I am today.
      if (countDaysSince(connectedAt, now) <= 0) rememberPlace(fields.place ?? null);
      replacePage("Contact", { contactId: id });
    },
  });

  return (
    <ContactForm
      title="New contact"
      form={form}
      warning={<DuplicateWarning contactId={id} values={form.values} />}
    />
  );
}
