import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo, AppState } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Key } from "@/dial/key";
import { phone } from "./phone";
import { ANA, call, launchWith, tapId, type, typedCode, wait } from "./user";

jest.mock("@/dial/key", () => ({ Key: jest.fn(jest.requireActual("@/dial/key").Key) }));

beforeEach(() => launchWith([ANA]));

test("each finger down enters a digit with a haptic, is announced, and re-renders no key", () => {
  expect(Key).toHaveBeenCalled();
  Key.mockClear();
  const { handlers } = getByGestureTestId("key-2");
  for (const id of [0, 1]) act(() => handlers.onTouchesDown({ changedTouches: [{ id }] }));
  expect([typedCode(), phone.haptics]).toEqual(["22", 2]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Ana Ruiz, exact match for 2 2",
  );
  expect(Key).not.toHaveBeenCalled();
});

test.each([
  [{ canCall: false }, "This device can't place calls"],
  [{ rejectsCalls: true }, "The call wasn't started. Tap again to retry."],
])("a phone with %j says so, and keeps the code", async (state, message) => {
  Object.assign(phone, state);
  await call("22");
  expect(screen.getByText(message)).toBeVisible();
  expect([typedCode(), phone.placed, phone.opened]).toEqual(["22", [], []]);
});

test("the code clears when Dial is left, and when the app goes to the background", async () => {
  type("2");
  await tapId("tab-list");
  await tapId("tab-dial");
  type("2");
  expect(typedCode()).toBe("2");
  act(() => AppState.addEventListener.mock.calls.at(-1)[1]("background"));
  expect(typedCode()).toBe("");
});

test("a screen reader can delete a list row", async () => {
  await tapId("tab-list");
  fireEvent(screen.getByTestId("entry-22"), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await wait();
  await tapId("confirm");
  expect(screen.queryByTestId("entry-22")).toBeNull();
});
