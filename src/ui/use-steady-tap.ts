import { useRef } from "react";
import type { GestureResponderEvent, PressableProps } from "react-native";

interface Touch<Subject> {
  subject: Subject | undefined;
  x: number;
  y: number;
}

const SWIPE_DISTANCE = 32;
// Platforms differ on whether the press is reported before or after the finger is said to be up.
const RELEASE_GRACE_MS = 300;

/**
 * Press handlers that act on the subject shown when the finger came down, and not at all if that
 * changed or the finger swiped. A screen reader's press has no touch, and takes the subject shown.
 */
export function useSteadyTap<Subject>(
  subject: Subject | undefined,
  onTap: (subject: Subject) => void,
): Pick<PressableProps, "onPressIn" | "onPressOut" | "onPress"> {
  const touch = useRef<Touch<Subject> | null>(null);

  function onPressIn({ nativeEvent }: GestureResponderEvent): void {
    touch.current = { subject, x: nativeEvent.pageX, y: nativeEvent.pageY };
  }

  function onPressOut(): void {
    const ended = touch.current;
    setTimeout(() => {
      if (touch.current === ended) touch.current = null;
    }, RELEASE_GRACE_MS);
  }

  function onPress(event: GestureResponderEvent): void {
    const down = touch.current;
    if (down) {
      const { pageX, pageY } = event.nativeEvent;
      const isSwipe = Math.hypot(pageX - down.x, pageY - down.y) > SWIPE_DISTANCE;
      if (isSwipe || down.subject !== subject) return;
    }
    if (subject) onTap(subject);
  }

  // react-native-web otherwise reports the finger 50 ms after it came down.
  const immediate = { delayPressIn: 0 };
  return { ...immediate, onPressIn, onPressOut, onPress };
}
