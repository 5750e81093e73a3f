import { screen } from "expo-router/testing-library";
import { phone } from "./phone";
import { call, launchWith, tapId, tapText } from "./user";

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
