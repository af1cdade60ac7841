import { StatusBar } from "expo-status-bar";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import { Component, type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, useColorScheme } from "react-native";
import type { Display } from "core/services/app-services";
import { darkTheme, lightTheme } from "core/theme/theme";
import { ThemeContext } from "core/theme/use-theme";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";

export class StoreOpenError extends Error {
  constructor(cause: unknown) {
    super("openStore failed to read the device's storage", { cause });
  }
}

const STORE_ERROR_TEXT = {
  title: "Kithline couldn't start",
  message:
    "Your saved data didn't open. Check that this device is unlocked and has free space, then try again.",
};
const RENDER_ERROR_TEXT = {
  title: "Something went wrong",
  message: "Everything you saved is still here. If this keeps happening, update Kithline.",
};

interface ErrorScreenProps {
  error: unknown;
  display: Display;
  onRetry: () => void;
}

// It renders outside every provider, because any of them may be what failed.
function ErrorScreen({ error, display, onRetry }: ErrorScreenProps): ReactNode {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  const text = error instanceof StoreOpenError ? STORE_ERROR_TEXT : RENDER_ERROR_TEXT;
  useEffect(() => display.hideSplashScreen(), [display]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <ScrollView
        style={{ backgroundColor: theme.colors.page }}
        contentContainerStyle={styles.content}
      >
        <EmptyState icon={CircleAlertIcon} tone="amber" {...text}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </ThemeContext>
  );
}

interface AppErrorBoundaryProps {
  display: Display;
  children?: ReactNode;
}

interface AppErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** Replaces a crash with a screen whose button remounts `children`, and so reopens the store. */
export class AppErrorBoundary extends Component<AppErrorBoundaryProps, AppErrorBoundaryState> {
  override state: AppErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): AppErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return (
      <ErrorScreen
        error={failure.error}
        display={this.props.display}
        onRetry={() => this.setState({ failure: null })}
      />
    );
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
