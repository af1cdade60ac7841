import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** Each feature adds its tab here by declaration merging, in its `feature.ts`. */
export interface TabRoutes {
  Home: undefined;
}

/** Each feature adds its screens here by declaration merging, in its `feature.ts`. */
export interface StackRoutes {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

// React Navigation needs type aliases, because an interface has no implicit index signature.
export type TabParams = { [Name in keyof TabRoutes]: TabRoutes[Name] };
export type StackParams = { [Name in keyof StackRoutes]: StackRoutes[Name] };

export type OnboardingParams = {
  SignIn: undefined;
  VerifyCode: { email: string };
  ProfileSetup: undefined;
};

export type OnboardingPageProps<Name extends keyof OnboardingParams> = NativeStackScreenProps<
  OnboardingParams,
  Name
>;

export type PageProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
