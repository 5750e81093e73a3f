import type { PropsWithChildren } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { ShownContext } from "./touch/controls";
import { useLatest } from "./touch/use-latest";

interface PaneProps extends PropsWithChildren {
  isShown: boolean;
}

/** Fills its parent. While hidden it stays mounted and laid out, so showing it costs next to nothing. */
export function Pane({ isShown, children }: PaneProps) {
  return (
    <ShownContext value={useLatest(isShown)}>
      <View
        collapsable={false}
        aria-hidden={!isShown}
        style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}
      >
        {children}
      </View>
    </ShownContext>
  );
}

const styles = StyleSheet.create<Record<"hidden", ViewStyle>>({
  hidden: {
    opacity: 0,
    ...Platform.select<object>({
      web: { visibility: "hidden" },
      default: { pointerEvents: "none" },
    }),
  },
});
