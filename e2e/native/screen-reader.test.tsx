import { isHiddenFromAccessibility, screen } from "expo-router/testing-library";
import { AccessibilityInfo, Platform } from "react-native";
import { typeInto } from "./keyboard";
import { later, phone } from "./phone";
import { ANA, launchWith, tapId, type, wait } from "./user";

const IS_IOS = Platform.OS === "ios";

/** TalkBack drops a filled field's own label, and follows ReactAccessibilityDelegate.kt's labeledBy. */
function spokenNameOf(testId) {
  const { props } = screen.getByTestId(testId);
  if (IS_IOS || !props.value) return props["aria-label"];
  const id = props["aria-labelledby"];
  const [label] = screen.root.findAll((node) => node.type === "Text" && id && node.props.id === id);
  return label && !isHiddenFromAccessibility(label) ? label.props.children : null;
}

/** As updateViewContentDescription in BaseViewManager.java: with nothing to say, the old words stay. */
function describeForTalkBack({ props }, before) {
  const words = [props.accessibilityLabel, props.accessibilityState.busy && "busy"];
  return words.filter(Boolean).join(", ") || before;
}

beforeEach(() => launchWith([ANA]));

test("a button is busy only while it works", async () => {
  phone.shareSheet = later();
  await tapId("tab-settings");
  await tapId("export");
  const working = describeForTalkBack(screen.getByTestId("export"));
  phone.shareSheet.give();
  await wait();
  expect([working, describeForTalkBack(screen.getByTestId("export"), working)]).toEqual([
    "Export, busy",
    "Export",
  ]);
});

test("a filled field still has its name", async () => {
  await tapId("tab-list");
  await typeInto("search-field", "ana");
  expect(spokenNameOf("search-field")).toMatch(/^Search/);
  await tapId("entry-22");
  await typeInto("note-field", "Gate");
  expect(spokenNameOf("note-field")).toMatch(/note/i);
  await tapId("edit-entry");
  expect(["field-code", "field-name"].map(spokenNameOf)).toEqual(["Code", "Name"]);
});

// accessibilityPropsConversions.h has traits for "button" and "tabbar", and none for "tab".
test("tabs have a role that this platform knows, and the current one is selected", async () => {
  await tapId("tab-list");
  const tab = screen.getByRole(IS_IOS ? "button" : "tab", { selected: true });
  expect(tab).toHaveTextContent("List");
  const bar = IS_IOS ? { accessibilityRole: "tabbar", collapsable: false } : { role: "tablist" };
  expect(screen.UNSAFE_getByProps(bar).findByProps({ testID: "tab-list" })).toBeDefined();
});

test("messages wait their turn, and the match on each digit does not", async () => {
  const queued = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  type("22");
  await wait();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining("Ana Ruiz"),
  );
  expect(queued).not.toHaveBeenCalled();
  await tapId("tab-settings");
  phone.chosenFile = { name: "other.json", contents: "{}" };
  await tapId("import");
  expect(queued).toHaveBeenCalledWith(expect.stringMatching(/^Not a valid/), { queue: true });
});
