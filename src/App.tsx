import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import type { AppServices } from "core/services/app-services";
import { ServicesContext } from "core/services/use-services";
import { fontAssets } from "core/theme/fonts";
import { AppFrame } from "navigation/AppFrame";
import { RootNavigator } from "navigation/RootNavigator";
import { type OpenedStore, openStore } from "store/open-store";
import { StoreOpenError } from "./AppErrorBoundary";

interface AppProps {
  services: AppServices;
  /** Rendered below the app, with access to its store and theme. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [store, setStore] = useState<OpenedStore["store"]>();
  const [openError, setOpenError] = useState<StoreOpenError>();

  useEffect(() => {
    const opening = openStore(services).catch((cause: unknown) =>
      setOpenError(new StoreOpenError(cause)),
    );
    void opening.then((opened) => setStore(opened?.store));
    return () => void opening.then((opened) => opened?.close());
  }, [services]);

  if (openError) throw openError;
  if (!store || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppFrame>
                <RootNavigator />
                {children}
              </AppFrame>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
