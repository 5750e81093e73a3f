import { useSyncExternalStore, type RefObject } from "react";
import type { TextProps, ViewProps } from "react-native";
import { useShallow } from "zustand/react/shallow";
import type { Live } from "./look";

export interface LiveProps
  extends
    Pick<TextProps, "children" | "numberOfLines">,
    Pick<ViewProps, "style" | "testID" | "aria-label" | "aria-disabled" | "aria-hidden"> {}

const GONE = { display: "none" } as const;
const CONCEALED = { opacity: 0, pointerEvents: "none" } as const;

/** The props that give a view or a text its look. A change renders only the caller. */
export function useLive(live: Live, _host: RefObject<unknown>): LiveProps {
  const read = useShallow(live.get);
  const look = useSyncExternalStore(live.subscribe, () => read(null));
  const { text, lines, testID, label, isDisabled, isGone, isConcealed, ...style } = look;
  return {
    children: text,
    numberOfLines: lines,
    testID,
    "aria-label": label,
    "aria-disabled": isDisabled,
    "aria-hidden": isConcealed,
    style: [style, isGone && GONE, isConcealed && CONCEALED],
  };
}
