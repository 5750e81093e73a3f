import { useCallback, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { ShownContext } from "@/ui/touch/controls";
import { LiveView } from "./live";
import type { Live } from "./look";

interface PaneProps extends PropsWithChildren {
  live: Live;
}

/** Covers its parent. While concealed it stays mounted and laid out, so showing it costs little. */
export function Pane({ live, children }: PaneProps) {
  const isShown = useCallback(() => !live.get().isConcealed, [live]);
  return (
    <ShownContext value={isShown}>
      <LiveView live={live} style={StyleSheet.absoluteFill}>
        {children}
      </LiveView>
    </ShownContext>
  );
}
