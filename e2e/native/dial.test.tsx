import { act, fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { Key } from "@/dial/pad/key";
import { land, roll } from "./fingers";
import { phone } from "./phone";
import { changeAppState, dialed } from "./telephony";
import { ANA, launchWith, tapId, type, typedCode, wait } from "./user";

jest.mock("@/dial/pad/key", () => ({ Key: jest.fn(jest.requireActual("@/dial/pad/key").Key) }));

const [TICK, THUD] = Platform.select({
  android: ["keyboard-tap", "long-press"],
  ios: ["light", "heavy"],
});

beforeEach(() => launchWith([ANA]));

test("each finger down enters a digit, is announced, and re-renders no key", async () => {
  expect(Key).toHaveBeenCalled();
  Key.mockClear();
  land("key-2");
  land("key-2");
  expect(typedCode()).toBe("22");
  await wait();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Ana Ruiz, exact match for 2 2",
  );
  expect(Key).not.toHaveBeenCalled();
});

test("a key and a call each have their own haptic", async () => {
  await roll("2", "2", "call-button");
  expect(phone.haptics).toEqual([TICK, TICK, THUD]);
});

test("a screen reader or a D-pad presses keys, codes, rows and the call button", async () => {
  await tapId("code-22");
  await tapId("call-button");
  type("2");
  await tapId("match-22");
  expect(dialed()).toEqual(["+12025550143", "+12025550143"]);
});

test("the Exact badge says that its border is solid, after a dashed Closest", () => {
  const styles = ["Closest", "Exact"].map((badge) => {
    type("2");
    let view = screen.getByText(badge);
    while (view.type !== "View") view = view.parent;
    return StyleSheet.flatten(view.props.style).borderStyle;
  });
  expect(styles).toEqual(["dashed", "solid"]);
});

test("the code clears when Dial is left or the app is in the background, not when inactive", async () => {
  type("2");
  await tapId("tab-list");
  await tapId("tab-dial");
  type("2");
  act(() => changeAppState("inactive"));
  expect(typedCode()).toBe("2");
  const finger = land("call-button");
  act(() => changeAppState("background"));
  finger.lift();
  await wait();
  expect([typedCode(), dialed()]).toEqual(["", []]);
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
