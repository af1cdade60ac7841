import { joinNonEmpty } from "@kithline/domain/text";
import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import type { AppleCredential, AppServices } from "core/services/app-services";

async function promptForCredential(): Promise<AppleCredential | null> {
  // Apple gets only the digest, so an intercepted identity token is useless without the nonce.
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken) throw new Error("Apple's credential has no identityToken");
    return {
      identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
      name: joinNonEmpty([fullName?.givenName, fullName?.familyName], " ") || undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

export const requestAppleCredential: AppServices["requestAppleCredential"] =
  Platform.OS === "ios" ? promptForCredential : null;
