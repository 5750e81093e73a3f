import { act, screen } from "expo-router/testing-library";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { typeInto } from "./keyboard";
import { phone } from "./phone";
import { ANA, launchWith, tapId, wait } from "./user";

const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});

/** An open dialog takes Back (ReactModalHostView.kt). Otherwise DeviceEventManagerModule.kt emits it. */
async function pressBack() {
  const dialog = screen.UNSAFE_queryByType("RCTModalHostView");
  act(() => {
    if (dialog) dialog.props.onRequestClose();
    else DeviceEventEmitter.emit("hardwareBackPress");
  });
  await wait();
}

beforeEach(async () => {
  exitApp.mockClear();
  await launchWith([ANA]);
  await tapId("tab-list");
  await tapId("entry-22");
});

test("Back goes from Detail to List to Dial, and only then leaves the app", async () => {
  await pressBack();
  expect(screen.getByTestId("search-field")).toBeVisible();
  await pressBack();
  expect(screen.getByTestId("key-1")).toBeVisible();
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test("Back closes a confirmation, deletes nothing and leaves the screen open", async () => {
  await tapId("delete-entry");
  await pressBack();
  expect(screen.queryByTestId("confirm")).toBeNull();
  expect(screen.getByTestId("note-field")).toBeVisible();
});

test("Back asks before it drops a changed form, and a second Back keeps the form", async () => {
  await tapId("edit-entry");
  await typeInto("field-name", "Ana R.");
  await pressBack();
  expect(screen.getByTestId("confirm")).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByTestId("field-name")).toHaveDisplayValue("Ana R.");
  await pressBack();
  await tapId("confirm");
  expect(screen.queryByTestId("field-name")).toBeNull();
  expect(screen.getByText("Ana Ruiz")).toBeVisible();
});

test("Back keeps a half-written note", async () => {
  await typeInto("note-field", "Gate co");
  await pressBack();
  await tapId("entry-22");
  expect(screen.getByTestId("note-field")).toHaveDisplayValue("Gate co");
});

test("Back closes an import's preview, and imports nothing", async () => {
  const entries = [{ ...ANA, code: "7" }];
  const contents = JSON.stringify({ format: "speeddial-export", version: 1, entries });
  phone.chosenFile = { name: "other.json", contents };
  await pressBack();
  await tapId("tab-settings");
  await tapId("import");
  expect(screen.getByTestId("import-replace")).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByTestId("import-replace")).toBeNull();
  await tapId("tab-list");
  expect(screen.getAllByTestId(/^entry-\d+$/).map((row) => row.props.testID)).toEqual(["entry-22"]);
});
