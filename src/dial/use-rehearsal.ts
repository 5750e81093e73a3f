import { useEffect, useRef } from "react";
import type { View } from "react-native";
import { afterFrame } from "@/ui/after-frame";
import { dialer } from "./input/dial-store";

/**
 * The first digit would pay for loading code and fonts. So once Dial is on screen, it answers some
 * codes and lays them out, all between two frames. Returns the ref for Dial's view.
 */
export function useRehearsal() {
  const view = useRef<View>(null);
  useEffect(
    () => afterFrame(() => dialer.rehearse(() => view.current?.getBoundingClientRect())),
    [],
  );
  return view;
}
