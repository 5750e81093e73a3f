import { useRef, type ComponentRef } from "react";
import type { LayoutRectangle, ScrollViewProps } from "react-native";
import type { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { space } from "@/ui/theme";

/** Scrolls a child's end into view, as far as that keeps its start there. */
export function useReveal() {
  const ref = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const view = useRef({ top: 0, height: Infinity });

  function reveal({ y, height }: LayoutRectangle): void {
    const top = Math.min(y, y + height + space.sm - view.current.height);
    if (top > view.current.top) ref.current?.scrollTo({ y: top, animated: false });
  }

  const watch: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (view.current.height = nativeEvent.layout.height),
  };
  return { reveal, scrollProps: { ...watch, ref } };
}
