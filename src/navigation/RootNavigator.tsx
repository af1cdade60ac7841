import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { DrawerProvider } from "core/drawer/DrawerProvider";
import { FeaturesContext } from "core/features/feature";
import type { Theme } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { LinkedCodeOpener, useLinkedCode } from "features/exchange";
import { selectUser } from "store/session/slice";
import { useAppSelector } from "store/use-store";
import { appFeatures } from "./features";
import { linking } from "./linking";
import { OnboardingStack } from "./OnboardingStack";
import { QueryProvider } from "./QueryProvider";
import { SignedInStack } from "./SignedInStack";

function buildNavigationTheme({ isDark, colors, tones }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.main,
      background: colors.page,
      card: colors.page,
      text: colors.main,
      border: colors.hairline,
      notification: tones.accent.foreground,
    },
  };
}

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const hasProfile = useAppSelector((state) => Boolean(selectUser(state)?.name));
  const linkedCode = useLinkedCode();

  // The key discards one member's pages, sheets and cached queries before the next one's appear.
  return (
    <QueryProvider key={`${userId}/${hasProfile}`}>
      <FeaturesContext value={appFeatures}>
        <NavigationContainer
          theme={navigationTheme}
          linking={hasProfile ? linking : undefined}
          documentTitle={{ enabled: false }}
        >
          <DrawerProvider>
            {hasProfile ? <SignedInStack /> : <OnboardingStack isSignedIn={Boolean(userId)} />}
            {hasProfile && <LinkedCodeOpener {...linkedCode} />}
          </DrawerProvider>
        </NavigationContainer>
      </FeaturesContext>
    </QueryProvider>
  );
}
