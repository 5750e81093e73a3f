import { createContext, use, type PropsWithChildren } from "react";
import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native";
import { useSystemTextScale } from "./text-scale";
import { COLUMN_WIDTH, palettes, space, typeSize, type Palette, type Scheme } from "./theme";

const SchemeContext = createContext<Scheme>("light");
const ScaleContext = createContext(1);

// A long ordinary word. Text stops growing where one would no longer fit a line in a card.
const WORD_EMS = 7.1;

function ScaleProvider({ children }: PropsWithChildren) {
  const line = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 4 * space.lg;
  const scale = Math.min(useSystemTextScale(), Math.max(1, line / (WORD_EMS * typeSize.body)));
  return <ScaleContext value={scale}>{children}</ScaleContext>;
}

export function AppearanceProvider({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <SchemeContext value={scheme}>
      <ScaleProvider>{children}</ScaleProvider>
    </SchemeContext>
  );
}

interface CapProps extends PropsWithChildren {
  at: number;
}

/** Stops text inside from growing past a scale, for controls whose room is fixed. */
export function CapTextScale({ at, children }: CapProps) {
  return <ScaleContext value={Math.min(use(ScaleContext), at)}>{children}</ScaleContext>;
}

export function useTextScale(): number {
  return use(ScaleContext);
}

export function useColors(): Palette {
  return palettes[use(SchemeContext)];
}

/** Builds a sheet for light and one for dark, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}
