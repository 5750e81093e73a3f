import { Platform, type TextStyle } from "react-native";

/** Keeps keys and numbers in dialing order under a right-to-left system language. */
export const leftToRight = Platform.select<TextStyle>({
  web: { writingDirection: "ltr" },
  default: { direction: "ltr", writingDirection: "ltr" },
});
