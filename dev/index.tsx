import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { createDeviceServices } from "../shell/device-services";
import { App } from "../src/App";
import { AppErrorBoundary } from "../src/AppErrorBoundary";
import { TestAccountBar } from "./TestAccountBar";

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? "");

function DevApp(): ReactNode {
  return (
    <AppErrorBoundary display={services.display}>
      <App services={services}>
        <TestAccountBar mailboxUrl={process.env.EXPO_PUBLIC_MAILBOX_URL ?? ""} />
      </App>
    </AppErrorBoundary>
  );
}

registerRootComponent(DevApp);
