import { fireEvent, screen } from "expo-router/testing-library";
import { isKeyboardOpen, tapOnce, typeInto } from "./keyboard";
import { ANA, launchWith, tapId } from "./user";

beforeEach(async () => {
  await launchWith([ANA]);
  await tapId("tab-list");
  await typeInto("search-field", "ana");
});

test("with the keyboard open, one tap opens a row, adds a note and saves a form", async () => {
  await tapOnce(screen.getByTestId("entry-22"));
  await typeInto("note-field", "Gate code blue");
  await tapOnce(screen.getByTestId("add-note"));
  expect(screen.getByTestId("note")).toHaveTextContent(/Gate code blue/);
  await tapOnce(screen.getByTestId("edit-entry"));
  await typeInto("field-company", "Ruiz Bakery");
  await tapOnce(screen.getByTestId("save-entry"));
  expect(screen.getByText("Ruiz Bakery")).toBeVisible();
});

test("a sheet puts the keyboard away, and its first tap works", async () => {
  await tapOnce(screen.getByTestId("add-entry"));
  expect(isKeyboardOpen()).toBe(false);
  await tapOnce(screen.getByText("Add number"));
  expect(screen.getByTestId("field-name")).toBeVisible();
});

test("so does the first tap in a sheet that was opened from a scrolling page", async () => {
  await tapId("entry-22");
  await typeInto("note-field", "Gate");
  await tapOnce(screen.getByTestId("delete-entry"));
  await tapOnce(screen.getByTestId("confirm"));
  expect(screen.queryByText("Ana Ruiz")).toBeNull();
});

// keyboard-controller's KeyboardAvoidingView/index.tsx takes its place in its parent for its place
// on the screen, so the keyboard covers as much of it as its offset leaves out.
test("List and Detail allow for the status bar when they avoid the keyboard", async () => {
  fireEvent(screen.UNSAFE_getByType("RNCSafeAreaProvider"), "insetsChange", {
    nativeEvent: { insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  });
  await tapId("entry-22");
  const avoiding = screen.root.findAll(({ type, props }) => type === "View" && props.behavior);
  expect(avoiding.map(({ props }) => props.keyboardVerticalOffset)).toEqual([47, 47]);
});
