import { act, screen } from "expo-router/testing-library";
import { appStore } from "@/store/app-store";
import { land, roll } from "./fingers";
import { dialed } from "./telephony";
import { ANA, launchWith, tapId, typedCode, wait } from "./user";

const HERE = { pageX: 100, pageY: 200 };
const ELSEWHERE = { pageX: 100, pageY: 400 };

/** Puts a finger on a plain button, as the responder system tells Pressability.js, and returns its lift. */
function hold(testId, nativeEvent = HERE) {
  const { props } = screen.getByTestId(testId);
  const event = { nativeEvent, persist() {}, currentTarget: { measure() {} } };
  act(() => void props.onResponderGrant(event));
  return async () => {
    act(() => props.onResponderRelease(event));
    await wait(200);
  };
}

function holdCall(point = HERE) {
  const finger = land("call-entry", point);
  return async () => {
    finger.lift();
    await wait(200);
  };
}

beforeEach(() => launchWith([ANA]));

test("a double tap on a List row does not call from the Detail that it opens", async () => {
  await tapId("tab-list");
  await hold("entry-22")();
  await holdCall()();
  expect(dialed()).toEqual([]);
  await holdCall(ELSEWHERE)();
  expect(dialed()).toEqual(["+12025550143"]);
});

test("a button whose entry changes under the finger does nothing", async () => {
  await tapId("tab-list");
  await tapId("entry-22");
  const lift = holdCall();
  const [ana] = appStore.state.getState().entries.values();
  await act(() => appStore.write(() => ({ putEntries: [{ ...ana, phone: "5550100" }] })));
  await lift();
  expect(dialed()).toEqual([]);
  await holdCall()();
  expect(dialed()).toEqual(["5550100"]);
});

// JSPointerDispatcher.kt and RCTSurfacePointerHandler.mm follow a finger with a click.
test("the click that follows a finger enters no second digit", async () => {
  await roll("2");
  act(() => screen.getByTestId("key-2").props.onClick({ nativeEvent: { pointerType: "touch" } }));
  expect(typedCode()).toBe("2");
});

test("a finger that ended with no word is forgotten when another lands", async () => {
  await roll("2", "2");
  const resting = land("call-button");
  await wait(600);
  land("call-button").lose();
  resting.lose();
  land("call-button").lift();
  await wait();
  expect(dialed()).toEqual(["+12025550143"]);
});
