import { accountRoutes } from "@kithline/domain/accounts/routes";
import AtSignIcon from "lucide-react-native/icons/at-sign";
import type { ReactNode } from "react";
import { EmailCodeRequest } from "shared/components/EmailCodeRequest";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { Panel } from "shared/components/Panel";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useForm } from "shared/hooks/use-form";
import { useUser } from "store/session/use-user";
import { callRoute } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

interface NewEmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function NewEmailForm({ initialEmail, onCodeSent }: NewEmailFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const { signInEmail } = useUser();
  const form = useForm({
    initialValues: { email: initialEmail },
    schema: accountRoutes.requestEmailChange.body,
    async onSubmit({ email }) {
      await dispatch(callRoute(accountRoutes.requestEmailChange, { email }));
      onCodeSent(email);
    },
  });

  return (
    <Column gutter gap="lg">
      <Panel isPadded={false}>
        <ListRow
          leading={<IconBadge icon={AtSignIcon} tone="accent" />}
          title="You sign in with"
          subtitle={signInEmail ?? "Apple"}
          hasDivider={false}
        />
      </Panel>
      <Text variant="small" color="secondary">
        Choose an address that you'll keep when you change jobs. The email on your card stays as it
        is.
      </Text>
      <EmailCodeRequest label="New email" form={form} />
    </Column>
  );
}
