import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { importEntries } from "@/backup/import-plan";
import { calls } from "@/calling/calls";
import { loadDirectory } from "@/shell/startup";
import { appStore } from "@/store/app-store";

export const ANA = {
  code: "22",
  name: "Ana Ruiz",
  phone: "+1 202-555-0143",
  jobTitle: null,
  company: null,
  notes: [],
};
export const DENIED = "Allow Phone permission to call in one tap";

export function wait(milliseconds = 1500) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Starts the real routes on a new database that holds these entries. */
export async function launchWith(entries) {
  calls.forget();
  await loadDirectory();
  await appStore.write(importEntries(entries, "replaceAll"));
  renderRouter("src/app");
  await wait();
}

export async function tap(element) {
  // With no position, as Pressability passes on a screen reader's click.
  fireEvent.press(element, { nativeEvent: {} });
  // In steps, since each can open a sheet that then has its own wait.
  for (let step = 0; step < 4; step++) await wait(700);
}

export function tapId(testId) {
  return tap(screen.getByTestId(testId));
}

export function tapText(text) {
  return tap(screen.getByText(text));
}

/** Types as a screen reader does: with the one activation that its platform sends. */
export function type(code) {
  for (const digit of code) {
    const key = screen.getByTestId(`key-${digit}`);
    fireEvent(key, key.props.onAccessibilityTap ? "accessibilityTap" : "accessibilityAction");
  }
}

export async function call(code) {
  type(code);
  await tapId("call-button");
}

export function typedCode() {
  return screen.getByTestId("code-display").props.children;
}
