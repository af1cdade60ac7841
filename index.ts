import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createDeviceServices } from "./shell/device-services";
import { getServerUrl } from "./shell/server-url";
import { App } from "./src/App";
import { AppErrorBoundary } from "./src/AppErrorBoundary";

const services = createDeviceServices(getServerUrl());

registerRootComponent(() =>
  createElement(AppErrorBoundary, { display: services.display }, createElement(App, { services })),
);
