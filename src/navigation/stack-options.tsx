import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigatorProps } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { Column } from "shared/components/Stack";

type StackOptions = Pick<NativeStackNavigatorProps, "screenOptions" | "screenLayout">;

function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column fill style={!useIsFocused() && styles.hidden}>
      {children}
    </Column>
  );
}

/**
 * In a browser, a page under a card gets `display: none`. FlashList then measures its rows as zero
 * high and mounts all of them. Under a transparent page it keeps its layout, as on a phone.
 */
export const stackOptions: StackOptions =
  Platform.OS === "web"
    ? {
        screenOptions: { headerShown: false, presentation: "transparentModal" },
        screenLayout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
      }
    : { screenOptions: { headerShown: false } };

const styles = StyleSheet.create({ hidden: { visibility: "hidden" } });
