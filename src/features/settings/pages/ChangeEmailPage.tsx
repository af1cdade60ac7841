import { type ReactNode, useState } from "react";
import { ScrollPage } from "shared/components/ScrollPage";
import { EmailCodeForm } from "../components/EmailCodeForm";
import { NewEmailForm } from "../components/NewEmailForm";

export function ChangeEmailPage(): ReactNode {
  const [request, setRequest] = useState({ email: "", isCodeSent: false });
  const { email, isCodeSent } = request;
  return (
    <ScrollPage title="Sign-in email">
      {isCodeSent ? (
        <EmailCodeForm email={email} onEditEmail={() => setRequest({ email, isCodeSent: false })} />
      ) : (
        <NewEmailForm
          initialEmail={email}
          onCodeSent={(newEmail) => setRequest({ email: newEmail, isCodeSent: true })}
        />
      )}
    </ScrollPage>
  );
}
