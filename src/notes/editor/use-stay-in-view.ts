import { use, useEffect, useRef } from "react";
import type { View } from "react-native";
import { RevealContext, RoomContext } from "@/notes/viewport";

/**
 * Keeps the view that gets `viewProps` whole in view while the focus is inside it: when it grows, and
 * when the keyboard takes room. Room that is given back moves nothing.
 */
export function useStayInView() {
  const reveal = use(RevealContext);
  const room = use(RoomContext);
  const ref = useRef<View>(null);
  const hasFocus = useRef(false);
  const lastRoom = useRef(room);

  useEffect(() => {
    if (hasFocus.current && room < lastRoom.current) reveal(ref);
    lastRoom.current = room;
  }, [room, reveal]);

  function onFocus(): void {
    hasFocus.current = true;
    reveal(ref);
  }

  function onBlur(): void {
    hasFocus.current = false;
  }

  function keepInView(): void {
    if (hasFocus.current) reveal(ref);
  }

  return { viewProps: { ref, onFocus, onBlur, onLayout: keepInView }, keepInView };
}
