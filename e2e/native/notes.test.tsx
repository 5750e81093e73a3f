import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { drafts } from "@/notes/draft/use-draft";
import { loadDirectory } from "@/shell/startup";
import { appStore } from "@/store/app-store";
import { later, phone } from "./phone";
import { changeAppState, dialed } from "./telephony";
import { ANA, call, launchWith, tap, tapId, tapText, wait } from "./user";

const GATE = { text: "Gate 4821", createdAt: "2027-01-05T09:30:00.000Z", isPinned: false };

beforeEach(() => launchWith([{ ...ANA, notes: [GATE] }]));

/** No timer fires from here on, as in an app that the phone has suspended. */
function goToBackground() {
  return act(async () => changeAppState("background"));
}

/** Forgets everything but the database, and opens Ana from List. */
async function relaunchOnAna() {
  screen.unmount();
  drafts.unstored.setState(new Map(), true);
  await loadDirectory();
  renderRouter("src/app");
  await wait();
  await tapId("tab-list");
  const isMarked = screen.queryByText("Draft") !== null;
  await tapId("entry-22");
  return { isMarked };
}

function typeInto(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
}

test("a note and an edit that are half typed outlast the app, and saving ends them", async () => {
  await relaunchOnAna();
  await tap(screen.getByLabelText("Edit note"));
  typeInto("note-edit-field", "Gate 77");
  typeInto("note-field", "Left parcel ne");
  await goToBackground();

  expect(await relaunchOnAna()).toEqual({ isMarked: true });
  expect(screen.getByTestId("note-edit-field")).toHaveDisplayValue("Gate 77");
  expect(screen.getByTestId("note-field")).toHaveDisplayValue("Left parcel ne");
  await tapId("save-note");
  await tapId("add-note");

  expect(await relaunchOnAna()).toEqual({ isMarked: false });
  const [newest, edited] = screen.getAllByTestId("note-text");
  expect(newest).toHaveTextContent("Left parcel ne");
  expect(edited).toHaveTextContent("Gate 77");
});

test("a note begun during a call is there after the phone ends the app", async () => {
  phone.callAnswer = later();
  await call("22");
  expect(dialed()).toEqual(["+12025550143"]);
  await goToBackground();
  act(() => changeAppState("active"));
  await tapText("Add note");
  typeInto("note-field", "Order 77");
  await goToBackground();

  expect(await relaunchOnAna()).toEqual({ isMarked: true });
  expect(screen.getByTestId("note-field")).toHaveDisplayValue("Order 77");
});

test("a draft that could not be stored says why, and is stored when the app is left", async () => {
  await relaunchOnAna();
  jest.spyOn(appStore, "write").mockRejectedValueOnce(new Error("database or disk is full"));
  typeInto("note-field", "Order 77");
  await wait();
  expect(screen.getByText(/Couldn't store this draft.*storage is full/)).toBeVisible();
  await goToBackground();
  expect(screen.queryByText(/Couldn't store/)).toBeNull();

  await relaunchOnAna();
  expect(screen.getByTestId("note-field")).toHaveDisplayValue("Order 77");
});
