import { DefaultTheme, ThemeProvider } from "expo-router";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type PropsWithChildren } from "react";
import { useColors } from "@/ui/appearance";
import { palettes } from "@/ui/theme";

/** Colours what shows behind a screen that slides or rotates: the navigators, and the window. */
export function Backdrop({ children }: PropsWithChildren) {
  const colors = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === palettes.dark,
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
    }),
    [colors],
  );
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors]);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
