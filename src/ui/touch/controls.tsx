import { NavigationContext } from "expo-router/react-navigation";
import { createContext, use, useEffect, useId, useMemo, useRef } from "react";
import { View, type GestureResponderEvent, type ViewProps } from "react-native";
import { LANDING_PROPS, touchOf } from "./pointer";
import { tapGuard, type Control } from "./tap-guard";
import { useLatest } from "./use-latest";

const LayerContext = createContext("");

/** Says whether the controls inside can be seen, without rendering them when that changes. */
export const ShownContext = createContext<() => boolean>(() => true);

function noteLanding(event: GestureResponderEvent): void {
  const touch = touchOf(event);
  if (touch) tapGuard.noteTouch(touch);
}

/** Holds the app, or a sheet that covers it. The guard hears of every touch inside. */
export function TouchLayer(props: ViewProps) {
  return (
    <LayerContext value={useId()}>
      <View {...props} {...{ [LANDING_PROPS.view]: noteLanding }} />
    </LayerContext>
  );
}

/** Makes the view that gets `view` as its ref known to the guard. */
export function useControl(getSubject: () => unknown) {
  const view = useRef<View>(null);
  const layer = use(LayerContext);
  const isShown = use(ShownContext);
  const screen = use(NavigationContext);
  const latestSubject = useLatest(getSubject);

  const control = useMemo<Control>(
    () => ({
      layer,
      stance() {
        if (!view.current || !isShown() || screen?.isFocused() === false) return null;
        const { x, y } = view.current.getBoundingClientRect();
        return { x, y, subject: latestSubject.current() };
      },
    }),
    [layer, isShown, screen, latestSubject],
  );
  useEffect(() => tapGuard.register(control), [control]);
  return { view, control };
}
