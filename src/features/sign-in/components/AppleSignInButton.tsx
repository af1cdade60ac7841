import { accountRoutes } from "@kithline/domain/accounts/routes";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useServices } from "core/services/use-services";
import { layout, radius } from "core/theme/theme";
import { createThemedStyles, useTheme } from "core/theme/use-theme";
import { Notice } from "shared/components/Notice";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useAsyncAction } from "shared/hooks/use-async-action";
import type { Preference } from "store/preferences/slice";
import { usePreference } from "store/preferences/use-preference";
import { startSession } from "store/session/thunks";
import { callRoute } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

// Apple gives the name once, so it must survive a first attempt that never reaches our server.
const appleNamePreference: Preference<string | undefined> = {
  key: "appleName",
  defaultValue: undefined,
};

export function AppleSignInButton(): ReactNode {
  const { requestAppleCredential } = useServices();
  const dispatch = useAppDispatch();
  const { isDark } = useTheme();
  const styles = useStyles();
  const [savedName, saveName] = usePreference(appleNamePreference);

  const signIn = useAsyncAction(async () => {
    const credential = await requestAppleCredential?.();
    if (!credential) return;
    const name = credential.name ?? savedName;
    saveName(name);
    const session = await dispatch(
      callRoute(accountRoutes.signInWithApple, { ...credential, name }),
    );
    await dispatch(startSession(session));
  });

  if (!requestAppleCredential) return null;
  return (
    <Column gap="lg">
      <Row gap="md">
        <View style={styles.rule} />
        <Text variant="caption" color="hint">
          or
        </Text>
        <View style={styles.rule} />
      </Row>
      <AppleAuthenticationButton
        accessibilityLabel="Continue with Apple"
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle[isDark ? "WHITE" : "WHITE_OUTLINE"]}
        cornerRadius={radius.control}
        style={styles.button}
        onPress={() => signIn.run()}
      />
      <Notice message={signIn.errorMessage} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
  button: { height: layout.controlHeight },
}));
