import type { TextStyle } from "react-native";
import type { StoreApi } from "zustand/vanilla";

/** These mean the same in React Native and in CSS. */
type LiveStyle = Pick<
  TextStyle,
  | "backgroundColor"
  | "borderColor"
  | "borderStyle"
  | "borderWidth"
  | "color"
  | "fontSize"
  | "height"
  | "lineHeight"
  | "marginBlock"
  | "marginInline"
  | "minWidth"
  | "paddingInline"
  | "width"
>;

/** All that can change in a live view or text. */
export interface Look extends LiveStyle {
  text?: string;
  lines?: number;
  testID?: string;
  label?: string;
  isDisabled?: boolean;
  /** It takes no room. */
  isGone?: boolean;
  /** It keeps its room and its layout, but cannot be seen, touched or heard. */
  isConcealed?: boolean;
}

/** A look that follows a store. */
export interface Live {
  get: () => Look;
  subscribe: (onChange: () => void) => () => void;
}

export const GONE: Look = { isGone: true };

export function follow<State>(store: StoreApi<State>, select: (state: State) => Look): Live {
  return { get: () => select(store.getState()), subscribe: store.subscribe };
}

export const UNCHANGING: Live = { get: () => ({}), subscribe: () => () => {} };
