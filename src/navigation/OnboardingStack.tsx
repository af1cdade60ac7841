import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import type { OnboardingParams } from "core/navigation/routes";
import { ProfileSetupPage } from "features/profile";
import { SignInPage, VerifyCodePage } from "features/sign-in";

const Stack = createNativeStackNavigator<OnboardingParams>();

export function OnboardingStack({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupPage} />
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInPage} />
          <Stack.Screen name="VerifyCode" component={VerifyCodePage} />
        </>
      )}
    </Stack.Navigator>
  );
}
