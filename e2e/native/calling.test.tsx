import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { land, roll } from "./fingers";
import { later, phone } from "./phone";
import { dialed } from "./telephony";
import { ANA, call, launchWith, tapId, tapText, type, typedCode, wait } from "./user";

const NAMES = { 22: "Ana", 221: "Bakery", 5: "Depot", 31: "Pharmacy", 1: "Home" };
const CANNOT_CALL = "This device can't place calls";

function called() {
  return dialed().map((number) => NAMES[number.slice(3)] ?? number);
}

beforeEach(async () => {
  await launchWith(
    Object.entries(NAMES).map(([code, name]) => ({ ...ANA, code, name, phone: `555${code}` })),
  );
  phone.hasCallPermission = true;
});

test.each(["call-button", "match-22"])(
  "%s calls while the last key is still down",
  async (target) => {
    await roll("2", "2", target);
    expect([called(), typedCode()]).toEqual([["Ana"], ""]);
  },
);

test("two rolling thumbs call two entries in turn", async () => {
  await roll("2", "2", "call-button", "5", "call-button");
  expect([called(), typedCode()]).toEqual([["Ana", "Depot"], ""]);
});

test("a cancelled finger calls nobody, and a lost one blocks nothing", async () => {
  await roll("5");
  land("match-5").cancel();
  land("call-button").lose();
  await wait(100);
  expect([called(), typedCode()]).toEqual([[], "5"]);
  await roll("call-button");
  expect([called(), typedCode()]).toEqual([["Depot"], ""]);
});

test("an answer that comes 400 ms late wipes no digit of the next code", async () => {
  phone.callAnswer = later();
  await roll("2", "2", "call-button");
  await roll("3");
  await wait(270);
  phone.callAnswer.give();
  await wait(10);
  await roll("1", "call-button");
  expect(called()).toEqual(["Ana", "Pharmacy"]);
});

test("a call that is never answered for blocks no later one", async () => {
  phone.callAnswer = later();
  await roll("2", "2", "call-button", "5", "call-button", "1", "1", "2", "open-dialer");
  expect([called(), typedCode()]).toEqual([["Ana", "Depot", "112"], ""]);
});

test("a failure names its entry, and goes with the next key", async () => {
  phone.canCall = false;
  await call("22");
  expect(screen.getByText(CANNOT_CALL)).toBeVisible();
  expect(screen.getByText("Not called: Ana")).toBeVisible();
  expect([typedCode(), screen.queryByTestId("last-call")]).toEqual(["", null]);
  type("5");
  expect(screen.queryByText(CANNOT_CALL)).toBeNull();
});

test("a failed call can be tried again", async () => {
  phone.canCall = false;
  await call("22");
  phone.canCall = true;
  await tapText("Try again");
  expect([called(), screen.queryByText(CANNOT_CALL)]).toEqual([["Ana"], null]);
});

test("a failure shows on its own entry's Detail only, and goes with that entry", async () => {
  phone.canCall = false;
  await call("22");
  await tapId("tab-list");
  await tapId("entry-5");
  expect(screen.queryByText(CANNOT_CALL)).toBeNull();
  await tapId("back");
  await tapId("entry-22");
  expect(screen.getByText(CANNOT_CALL)).toBeVisible();
  await tapId("delete-entry");
  await tapId("confirm");
  await tapId("tab-dial");
  expect(screen.queryByText(CANNOT_CALL)).toBeNull();
});

test("the region's emergency number is offered, and a screen reader hears it first", async () => {
  phone.region = "BR";
  type("190");
  await wait();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Emergency 1 9 0: open the phone's dialer. Bakery, closest match for 1 9 0",
  );
  await tapId("open-dialer");
  expect(phone).toMatchObject({ placed: [], opened: ["tel:190"] });
});
