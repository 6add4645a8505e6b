import { createContext, type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { type Colors, darkColors, lightColors } from "./colors";

export type Theme = { colorScheme: "light" | "dark"; colors: Colors };

const lightTheme: Theme = { colorScheme: "light", colors: lightColors };
const darkTheme: Theme = { colorScheme: "dark", colors: darkColors };

const ThemeContext = createContext(lightTheme);

/** Subscribes to the system's color scheme once, instead of once for every text and icon. */
export function SystemThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/**
 * Builds one style sheet per color scheme at module load, and returns the hook that selects one:
 * `const useStyles = createThemedStyles((colors) => ({ ... }))`.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}
