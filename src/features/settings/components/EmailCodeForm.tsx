import { accountRoutes } from "@kithline/domain/accounts/routes";
import MailIcon from "lucide-react-native/icons/mail";
import { type ReactNode, useState } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { CodeInput } from "features/sign-in";
import { Button } from "shared/components/Button";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { Notice } from "shared/components/Notice";
import { Panel } from "shared/components/Panel";
import { Column } from "shared/components/Stack";
import { showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

interface EmailCodeFormProps {
  email: string;
  onEditEmail: () => void;
}

export function EmailCodeForm({ email, onEditEmail }: EmailCodeFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const { goBack } = useAppNavigation();
  const [typedCode, setTypedCode] = useState("");
  const confirmation = useAsyncAction(async (code: string) => {
    await dispatch(callRouteAndPull(accountRoutes.confirmEmailChange, { email, code }));
    showToast("Sign-in email changed.");
    goBack();
  });

  return (
    <Column gutter gap="lg">
      <Panel isPadded={false}>
        <ListRow
          leading={<IconBadge icon={MailIcon} tone="accent" />}
          title="We sent a code to"
          subtitle={email}
          hasDivider={false}
        />
      </Panel>
      <CodeInput value={typedCode} onChange={setTypedCode} onComplete={confirmation.run} />
      <Notice message={typedCode ? confirmation.errorMessage : undefined} />
      <Button
        label="Change my email"
        disabled={!typedCode}
        isLoading={confirmation.isPending}
        onPress={() => confirmation.run(typedCode)}
      />
      <Button variant="link" label="No code? Check the address" onPress={onEditEmail} />
    </Column>
  );
}
