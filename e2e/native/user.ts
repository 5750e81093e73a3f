import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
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
  calls.state.setState(calls.state.getInitialState());
  await loadDirectory();
  await appStore.write(importEntries(entries, "replaceAll"));
  renderRouter("src/app");
  await wait();
}

/** Activates a control as its platform's screen reader does, with no finger and no position. */
function activate(element) {
  const event = { nativeEvent: {} };
  let target = element;
  while (target && !target.props.onAccessibilityTap) target = target.parent;
  if (!target) fireEvent.press(element, event);
  // RCTViewComponentView.mm, accessibilityActivate.
  else if (Platform.OS === "ios") act(() => target.props.onAccessibilityTap());
  // ReactViewManager.kt: only a focusable view hears the click of TalkBack, a D-pad or Enter.
  else if (target.props.focusable) act(() => target.props.onClick(event));
}

export async function tap(element) {
  activate(element);
  // In steps, since each can open a sheet that then has its own wait.
  for (let step = 0; step < 4; step++) await wait(700);
}

export function tapId(testId) {
  return tap(screen.getByTestId(testId));
}

export function tapText(text) {
  return tap(screen.getByText(text));
}

export function type(code) {
  for (const digit of code) activate(screen.getByTestId(`key-${digit}`));
}

export async function call(code) {
  type(code);
  await tapId("call-button");
}

export function typedCode() {
  return screen.getByTestId("code-display").props.children.join("");
}
