import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { Keyboard } from "react-native";
import type { StackParams, TabParams } from "./routes";

type OpenPage = <Name extends keyof StackParams>(
  name: Name,
  ...params: undefined extends StackParams[Name] ? [StackParams[Name]?] : [StackParams[Name]]
) => void;

export interface AppNavigation {
  openPage: OpenPage;
  replacePage: OpenPage;
  openTab: (name: keyof TabParams) => void;
  goBack: () => void;
}

/** Typed navigation that works in pages and in the drawer, which is outside every navigator. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openPage: (name, ...[params]) => {
        // The page underneath stays mounted, and its focused input would keep the keyboard open.
        Keyboard.dismiss();
        navigation.dispatch(StackActions.push(name, params));
      },
      replacePage: (name, ...[params]) => navigation.dispatch(StackActions.replace(name, params)),
      openTab: (screen) => navigation.dispatch(StackActions.popTo("Tabs", { screen })),
      goBack: () => navigation.dispatch(CommonActions.goBack()),
    }),
    [navigation],
  );
}
