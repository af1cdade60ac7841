import { accountRoutes } from "@kithline/domain/accounts/routes";
import type { ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { Chip, ChipScroller } from "shared/components/Chip";
import { SectionHeading } from "shared/components/SectionHeading";
import { showErrorToast } from "shared/components/Toast";
import { selectUser } from "store/session/slice";
import { startSession } from "store/session/thunks";
import { callRoute } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { TEST_ACCOUNTS } from "./test-accounts";

/** Signs in as a seeded member through the real routes, reading the code from the dev mailbox. */
export function TestAccountBar({ mailboxUrl }: { mailboxUrl: string }): ReactNode {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);

  async function signIn(email: string): Promise<void> {
    await dispatch(callRoute(accountRoutes.requestSignInCode, { email }));
    const code = await (await fetch(`${mailboxUrl}/${email}`)).text();
    const session = await dispatch(callRoute(accountRoutes.signInWithEmail, { email, code }));
    await dispatch(startSession(session));
  }

  if (user) return null;
  return (
    <SafeAreaView edges={["bottom"]}>
      <SectionHeading title="Test accounts" />
      <ChipScroller>
        {Object.values(TEST_ACCOUNTS).map(({ name, email }) => (
          <Chip key={email} label={name} onPress={() => signIn(email).catch(showErrorToast)} />
        ))}
      </ChipScroller>
    </SafeAreaView>
  );
}
