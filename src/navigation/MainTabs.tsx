import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import type { TabParams } from "core/navigation/routes";
import { appTabs } from "./features";
import { TabBar } from "./TabBar";
import { TabHeader } from "./TabHeader";

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.page}>
          {children}
        </KeyboardAvoidingView>
      )}
      screenOptions={{ header: ({ route }) => <TabHeader title={route.name} /> }}
    >
      {appTabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
