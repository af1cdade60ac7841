import { accountRoutes } from "@kithline/domain/accounts/routes";
import type { ReactNode } from "react";
import type { OnboardingPageProps } from "core/navigation/routes";
import { Button } from "shared/components/Button";
import { EmailCodeRequest } from "shared/components/EmailCodeRequest";
import { ScrollPage } from "shared/components/ScrollPage";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useForm } from "shared/hooks/use-form";
import { useOpenPrivacyPage } from "shared/hooks/use-open-privacy-page";
import { callRoute } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { AppleSignInButton } from "../components/AppleSignInButton";
import { BrandHeader } from "../components/BrandHeader";

export function SignInPage({ navigation }: OnboardingPageProps<"SignIn">): ReactNode {
  const dispatch = useAppDispatch();
  const openPrivacyPage = useOpenPrivacyPage();
  const form = useForm({
    initialValues: { email: "" },
    schema: accountRoutes.requestSignInCode.body,
    async onSubmit({ email }) {
      await dispatch(callRoute(accountRoutes.requestSignInCode, { email }));
      navigation.navigate("VerifyCode", { email });
    },
  });

  return (
    <ScrollPage left={null}>
      <Column gutter gap="xxxl">
        <BrandHeader
          title="Welcome to Kithline"
          message={"Swap cards in a second.\nRemember every conversation."}
        />
        <Column gap="lg">
          <EmailCodeRequest label="Email" form={form} />
          <AppleSignInButton />
          <Column>
            <Text variant="caption" color="hint" align="center">
              No password. We send a six-digit code.
            </Text>
            <Button variant="link" label="Privacy" onPress={openPrivacyPage} />
          </Column>
        </Column>
      </Column>
    </ScrollPage>
  );
}
