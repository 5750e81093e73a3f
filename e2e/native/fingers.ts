// Fingers as gesture handler reports them: GestureHandler.kt and RNGestureHandlerPointerTracker.m
// give each the lowest id that is free on its handler, and fail the pan when the last one lifts.
import { act, screen } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { wait } from "./user";

const [DOWN, UP, CANCELLED] = [1, 3, 4];
const fingersOn = new Map();

/** Puts a finger on a control, and returns the ways for it to end. */
export function land(testId, { pageX = 0, pageY } = {}) {
  let element = screen.getByTestId(testId);
  while (!element.props.gesture) element = element.parent;
  const { handlerTag } = element.props.gesture;
  const down = fingersOn.get(handlerTag) ?? new Map();
  fingersOn.set(handlerTag, down);

  const id = [0, 1, 2].find((free) => !down.has(free));
  const finger = { id, absoluteX: pageX, absoluteY: pageY ?? 100 * handlerTag };

  function send(eventType) {
    const touches = { changedTouches: [finger], allTouches: [...down.values()] };
    act(() =>
      DeviceEventEmitter.emit("onGestureHandlerEvent", { handlerTag, eventType, ...touches }),
    );
  }
  function end(eventType) {
    send(eventType);
    down.delete(id);
    const failed = { handlerTag, oldState: State.BEGAN, state: State.FAILED };
    if (down.size === 0) act(() => DeviceEventEmitter.emit("onGestureHandlerStateChange", failed));
  }

  down.set(id, finger);
  send(DOWN);
  return { lift: () => end(UP), cancel: () => end(CANCELLED), lose: () => down.delete(id) };
}

/** Two rolling thumbs: each finger lands 10 ms before the one before it lifts. */
export async function roll(...testIds) {
  let held = null;
  for (const testId of testIds) {
    const next = land(testId.length === 1 ? `key-${testId}` : testId);
    await wait(10);
    held?.lift();
    await wait(110);
    held = next;
  }
  held.lift();
  await wait(10);
}
