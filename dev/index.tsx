import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { createDeviceServices } from "../shell/device-services";
import { App } from "../src/App";
import { TestAccountBar } from "./TestAccountBar";

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? "");

function DevApp(): ReactNode {
  return (
    <App services={services}>
      <TestAccountBar mailboxUrl={process.env.EXPO_PUBLIC_MAILBOX_URL ?? ""} />
    </App>
  );
}

registerRootComponent(DevApp);
