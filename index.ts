import "react-native-get-random-values";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createDeviceServices } from "./shell/device-services";
import { getServerUrl } from "./shell/server-url";
import { App } from "./src/App";

const services = createDeviceServices(getServerUrl());

registerRootComponent(() => createElement(App, { services }));
