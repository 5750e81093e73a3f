import { act, screen } from "expo-router/testing-library";
import { roll } from "./fingers";
import { later, phone } from "./phone";
import { changeAppState } from "./telephony";
import { ANA, call, DENIED, launchWith, tapId, tapText, type, typedCode, wait } from "./user";

const NUMBER = "+12025550143";

beforeEach(() =>
  launchWith([
    ANA,
    { ...ANA, code: "1", name: "Help", phone: "112" },
    { ...ANA, code: "5", name: "Depot", phone: "5555" },
  ]),
);

test("2. Exact call", async () => {
  phone.hasCallPermission = true;
  type("22");
  expect(screen.getByLabelText("Call Ana Ruiz, exact match")).toHaveTextContent("Ana RuizExact");
  await tapId("call-button");
  expect(phone).toMatchObject({ placed: [NUMBER], opened: [], permissionRequests: 0 });
  expect(typedCode()).toBe("");
});

test("the first call asks for permission, and granting continues the latest call once", async () => {
  phone.permissionAnswer = later();
  await roll("5", "call-button", "2", "2", "call-button");
  // The prompt pauses the activity.
  act(() => changeAppState("background"));
  await wait();
  expect(phone.placed).toEqual([]);
  phone.permissionAnswer.give("granted");
  await wait();
  expect(phone).toMatchObject({ placed: [NUMBER], opened: [], permissionRequests: 1 });
});

test("the plea for permission is still there after the dialer, and goes once it is given", async () => {
  async function leaveAndReturn() {
    for (const status of ["background", "active"]) act(() => changeAppState(status));
    await wait();
  }
  phone.permissionAnswer = "denied";
  await call("22");
  await leaveAndReturn();
  expect(screen.getByText(DENIED)).toBeVisible();
  expect(screen.getByTestId("last-call")).toBeVisible();
  phone.hasCallPermission = true;
  await leaveAndReturn();
  expect(screen.queryByText(DENIED)).toBeNull();
});

test("a direct call that throws opens the dialer", async () => {
  Object.assign(phone, { hasCallPermission: true, telecomThrows: true });
  await call("22");
  expect([phone.opened, screen.queryByText("Try again")]).toEqual([[`tel:${NUMBER}`], null]);
});

test("the mobile network's country adds its emergency numbers", async () => {
  type("15");
  expect(screen.queryByTestId("open-dialer")).toBeNull();
  await tapId("key-clear");
  phone.networkCountry = "fr";
  type("15");
  expect(screen.getByTestId("open-dialer")).toHaveTextContent(/Emergency 15/);
});

test.each(["denied", "never_ask_again"])(
  "%s opens the dialer, with a way to the settings",
  async (answer) => {
    phone.permissionAnswer = answer;
    await call("22");
    expect(screen.getByText(DENIED)).toBeVisible();
    await tapText("Open settings");
    expect(phone).toMatchObject({ placed: [], opened: [`tel:${NUMBER}`, "settings"] });
  },
);

test("a permission revoked later is asked for again", async () => {
  await call("22");
  Object.assign(phone, { hasCallPermission: false, permissionAnswer: "denied" });
  await call("22");
  expect(phone).toMatchObject({
    placed: [NUMBER],
    opened: [`tel:${NUMBER}`],
    permissionRequests: 2,
  });
  expect(screen.getByText(DENIED)).toBeVisible();
});

test("an emergency number opens the dialer, with no question and no message", async () => {
  await call("1");
  expect(phone).toMatchObject({ placed: [], opened: ["tel:112"], permissionRequests: 0 });
  expect(screen.queryByText(DENIED)).toBeNull();
});

test("Detail calls through the same flow", async () => {
  phone.permissionAnswer = "denied";
  await tapId("tab-list");
  await tapId("entry-22");
  await tapId("call-entry");
  expect(phone.opened).toEqual([`tel:${NUMBER}`]);
  expect(screen.getByText(DENIED)).toBeVisible();
});
