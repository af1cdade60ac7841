import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { useServices } from "core/services/use-services";
import { darkTheme, layout, lightTheme } from "core/theme/theme";
import { ThemeContext } from "core/theme/use-theme";
import { ToastHost } from "shared/components/Toast";
import { selectUser } from "store/session/slice";
import { useAppSelector } from "store/use-store";

/** Applies the member's theme, and centres the app in a wide window. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { display } = useServices();
  const systemScheme = useColorScheme();
  const preference = useAppSelector((state) => selectUser(state)?.themePref ?? "system");
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = scheme === "dark" ? darkTheme : lightTheme;

  useEffect(() => {
    display.applyTheme(preference, theme.colors.page);
    display.hideSplashScreen();
  }, [display, preference, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      <View style={[styles.window, { backgroundColor: theme.colors.page }]}>
        <View style={styles.column}>{children}</View>
        <ToastHost />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: "center", overflow: "hidden" },
  column: { flex: 1, width: "100%", maxWidth: layout.maxWidth },
});
