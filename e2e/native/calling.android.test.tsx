import { screen } from "expo-router/testing-library";
import { phone } from "./phone";
import { ANA, call, DENIED, launchWith, tapId, tapText, type, typedCode, wait } from "./user";

const NUMBER = "+12025550143";

beforeEach(() => launchWith([ANA, { ...ANA, code: "1", name: "Help", phone: "112" }]));

test("2. Exact call", async () => {
  phone.hasCallPermission = true;
  type("22");
  expect(screen.getByLabelText("Call Ana Ruiz, exact match")).toHaveTextContent("Ana RuizExact");
  await tapId("call-button");
  expect(phone).toMatchObject({ placed: [NUMBER], opened: [], permissionRequests: 0 });
  expect(typedCode()).toBe("");
});

test("the first call asks for permission, and granting continues it once", async () => {
  let answer;
  phone.permissionAnswer = new Promise((resolve) => (answer = resolve));
  await call("22");
  await tapId("call-button");
  expect(phone.placed).toEqual([]);
  answer("granted");
  await wait();
  expect(phone).toMatchObject({ placed: [NUMBER], permissionRequests: 1 });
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
