import { accountRoutes } from "@kithline/domain/accounts/routes";
import { type ReactNode, useState } from "react";
import type { OnboardingPageProps } from "core/navigation/routes";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { ScrollPage } from "shared/components/ScrollPage";
import { Column } from "shared/components/Stack";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { startSession } from "store/session/thunks";
import { callRoute } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { BrandHeader } from "../components/BrandHeader";
import { CodeInput } from "../components/CodeInput";

export function VerifyCodePage({ route }: OnboardingPageProps<"VerifyCode">): ReactNode {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [typedCode, setTypedCode] = useState("");

  const signIn = useAsyncAction(async (code: string) => {
    const session = await dispatch(callRoute(accountRoutes.signInWithEmail, { email, code }));
    await dispatch(startSession(session));
  });
  const resend = useAsyncAction(async () => {
    await dispatch(callRoute(accountRoutes.requestSignInCode, { email }));
    setTypedCode("");
    showToast("We sent a new code.");
  }, showErrorToast);

  return (
    <ScrollPage>
      <Column gutter gap="xxl">
        <BrandHeader title="Check your email" message={`We sent a six-digit code to\n${email}`} />
        <Column gap="lg">
          <CodeInput value={typedCode} onChange={setTypedCode} onComplete={signIn.run} />
          <Notice message={typedCode ? signIn.errorMessage : undefined} />
          <Button
            label="Sign in"
            disabled={!typedCode}
            isLoading={signIn.isPending}
            onPress={() => signIn.run(typedCode)}
          />
          <Button
            variant="link"
            label="Send a new code"
            isLoading={resend.isPending}
            onPress={() => resend.run()}
          />
        </Column>
      </Column>
    </ScrollPage>
  );
}
