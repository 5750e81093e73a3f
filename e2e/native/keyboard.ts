// The keyboard, after React Native's TextInputState.js and ScrollView.js. The preset's own
// TextInput never takes the focus, and its ScrollView never captures a touch.
import { fireEvent, screen } from "expo-router/testing-library";
import { Keyboard } from "react-native";
import { tap, wait } from "./user";

let isOpen = false;

beforeEach(() => {
  isOpen = false;
  jest.spyOn(Keyboard, "dismiss").mockImplementation(() => void (isOpen = false));
});

export function isKeyboardOpen() {
  return isOpen;
}

export async function typeInto(testId, text) {
  const field = screen.getByTestId(testId);
  isOpen = true;
  fireEvent(field, "focus", { nativeEvent: {} });
  fireEvent.changeText(field, text);
  await wait();
}

function isCaptured(element) {
  const persistsTaps = element.props.keyboardShouldPersistTaps ?? "never";
  if (element.type === "RCTScrollView" && persistsTaps === "never") return true;
  // Capture follows React's tree, so it reaches into a modal.
  return element.parent !== null && isCaptured(element.parent);
}

/** One tap of a finger, which a scroll view around the control may spend on closing the keyboard. */
export async function tapOnce(element) {
  if (!isOpen || !isCaptured(element)) return tap(element);
  Keyboard.dismiss();
}
