import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";
import { Slot } from "core/features/Slot";
import { appPages } from "./features";
import { MainTabs } from "./MainTabs";
import { stackOptions } from "./stack-options";

const Stack = createNativeStackNavigator();

export function SignedInStack(): ReactNode {
  return (
    <>
      <Stack.Navigator {...stackOptions}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {appPages.map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      <Slot name="session" />
    </>
  );
}
