import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { filesIn } from "./files";
import { modals } from "./modals";
import { later, phone } from "./phone";
import { call, launchWith, tapId, tapText, wait } from "./user";

const CONTACT = {
  id: "c1",
  firstName: "Ana",
  lastName: "Ruiz",
  fullName: "Ana Ruiz",
  jobTitle: "Baker",
  company: "Ruiz Bakery",
};

function formValues() {
  return ["code", "name", "phone", "job-title", "company"].map(
    (field) => screen.getByTestId(`field-${field}`).props.value,
  );
}

/** In short steps, so that the app draws at about the moment at which it would. */
async function letPass(milliseconds) {
  for (let passed = 0; passed < milliseconds; passed += 100) await wait(100);
}

beforeEach(() => launchWith([]));

test("6. Pick contact", async () => {
  phone.contact = {
    ...CONTACT,
    phoneNumbers: [{ number: "202 555 0143" }, { number: "202 555 0199" }],
  };
  await tapId("tab-list");
  await tapId("add-entry");
  await tapText("Pick from contacts");
  await tapText("202 555 0199");
  expect(formValues()).toEqual(["1", "Ana Ruiz", "202 555 0199", "Baker", "Ruiz Bakery"]);
});

test("7. Permission denied", async () => {
  phone.contactsAccess = "none";
  await tapText("Pick from contacts");
  expect(screen.getByText(/used only to copy the one contact you pick/)).toBeOnTheScreen();
  await tapText("Open settings");
  expect(phone.opened).toEqual(["settings"]);
  await tapText("Add number manually");
  expect(formValues()).toEqual(["1", "", "", "", ""]);
});

test("cancelling the picker changes nothing", async () => {
  await tapText("Pick from contacts");
  expect(screen.getByText("No speed dials yet")).toBeVisible();
  expect(screen.queryByTestId("field-name")).toBeNull();
});

test("a contact with no number opens Edit with an explanation", async () => {
  phone.contact = CONTACT;
  await tapText("Pick from contacts");
  expect(screen.getByText(/has no phone number/)).toBeVisible();
});

test("an extension becomes a note, and the entry works after its contact is gone", async () => {
  phone.contact = { ...CONTACT, phoneNumbers: [{ number: "555-0100 x204" }] };
  await tapText("Pick from contacts");
  expect(screen.getByText(/204, will be saved as a note/)).toBeVisible();
  await tapId("save-entry");
  expect(screen.getByText("Picked contact")).toBeVisible();
  expect(screen.getByTestId("note-text")).toHaveTextContent("Extension: 204");
  phone.contact = null;
  await tapId("back");
  await call("1");
  expect([...phone.placed, ...phone.opened].join()).toMatch(/^(tel:)?5550100$/);
});

test.each([
  [
    "all",
    { namePrefix: "Dr.", lastName: "Ruiz", nameSuffix: "Jr.", fullName: "Dr. Ruiz Jr." },
    "Dr. Ruiz Jr.",
  ],
  [
    "limited",
    { namePrefix: "Dr.", lastName: "Ruiz", nameSuffix: "Jr.", fullName: "Dr. Ruiz Jr." },
    "Dr. Ruiz Jr.",
  ],
  ["all", { firstName: "太郎", lastName: "山田", fullName: "山田 太郎" }, "山田 太郎"],
  ["limited", { firstName: "太郎", lastName: "山田", fullName: "山田太郎" }, "山田太郎"],
  ["all", { nickname: "Nana", company: "Depot" }, "Nana"],
  ["all", { company: "Depot" }, "Depot"],
  ["all", {}, ""],
])("with access to %s, %j is named %j", async (contactsAccess, names, name) => {
  Object.assign(phone, { contactsAccess, contact: { id: "c1", ...names } });
  await tapText("Pick from contacts");
  expect(screen.getByTestId("field-name")).toHaveDisplayValue(name);
});

test("the contact's photo is not left in the cache", async () => {
  phone.contact = { ...CONTACT, hasPhoto: true };
  await tapText("Pick from contacts");
  expect([formValues()[1], filesIn("cache")]).toEqual(["Ana Ruiz", []]);
});

test("one number in two forms needs no choice", async () => {
  const phoneNumbers = [{ number: "(202) 555-0143" }, { number: "+12025550143" }];
  phone.contact = { ...CONTACT, phoneNumbers };
  await tapText("Pick from contacts");
  expect(formValues()[2]).toBe("+12025550143");
});

test("late answers open one picker, and then a choice whose labels are words", async () => {
  Object.assign(phone, { contactsAccess: later(), contact: later() });
  await tapText("Pick from contacts");
  await tapText("Pick from contacts");
  phone.contactsAccess.give("all");
  await wait(60_000);
  const label = Platform.OS === "ios" ? "Work mobile" : "workMobile";
  const phoneNumbers = [{ number: "202 555 0143", label }, { number: "202 555 0199" }];
  phone.contact.give({ ...CONTACT, phoneNumbers });
  await letPass(1000);
  const [labelled, bare] = screen.getAllByRole("button", { name: /^202/ });
  expect(labelled).toHaveTextContent("202 555 0143Work mobile");
  expect(bare).toHaveTextContent(`202 555 0199${Platform.OS === "ios" ? "Other" : ""}`);
  expect(phone.contactPickers).toBe(1);
});

test("the picker opens after a sheet that closes slowly", async () => {
  modals.sheetExitMs = 5000;
  phone.contact = CONTACT;
  await tapId("tab-list");
  await tapId("add-entry");
  await tapText("Pick from contacts");
  await letPass(5000);
  expect(formValues()[1]).toBe("Ana Ruiz");
});

test("a picker that fails says so, and Retry opens it again", async () => {
  phone.contact = later();
  await tapText("Pick from contacts");
  phone.contact.give(Promise.reject(new Error("Could not serialize the contact")));
  await letPass(1000);
  expect(screen.getByText(/Couldn't open your contacts/)).toBeOnTheScreen();
  phone.contact = CONTACT;
  await tapText("Retry");
  expect(formValues()[1]).toBe("Ana Ruiz");
});

test.each(["contactsAccess", "contact"])(
  "when %s never comes, a number can still be typed",
  async (answer) => {
    phone[answer] = later();
    await tapText("Pick from contacts");
    await tapText("Add number");
    expect(formValues()).toEqual(["1", "", "", "", ""]);
  },
);
