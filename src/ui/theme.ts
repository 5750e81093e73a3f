const light = {
  page: "#fffefc",
  card: "#faf8f4",
  well: "#f4f1ec",
  text: "#26262b",
  muted: "#55555e",
  hairline: "#d1d1d8",
  outline: "#83838d",
  accent: "#20744a",
  onAccent: "#ffffff",
  warning: "#8a4b00",
  danger: "#a8322a",
  onDanger: "#ffffff",
  scrim: "#00000073",
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  page: "#1e1e23",
  card: "#25262c",
  well: "#32343b",
  text: "#ededee",
  muted: "#b6b6bf",
  hairline: "#414149",
  outline: "#85858f",
  accent: "#5fcf8f",
  onAccent: "#141417",
  warning: "#f5b04c",
  danger: "#ff9b94",
  onDanger: "#141417",
  scrim: "#000000a6",
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 16, pill: 999 };
export const typeSize = {
  caption: 14,
  label: 16,
  body: 18,
  lead: 20,
  title: 23,
  key: 29,
  code: 34,
};
export const fonts = { regular: "Inter400", medium: "Inter500" };
export const opacity = { disabled: 0.5, pressed: 0.7 };

export const TARGET = 48;
export const COLUMN_WIDTH = 720;
export const TAB_BAR_HEIGHT = 48;
/** How far text grows in controls that stay on screen while the page scrolls. */
export const PINNED_SCALE = 1.35;
