import { getOrInsert } from "@kithline/domain/objects";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { lightTheme, type Theme } from "./theme";

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook that returns the style sheet for the current theme, created once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    return getOrInsert(stylesByTheme, theme, () => StyleSheet.create(buildStyles(theme)));
  };
}
