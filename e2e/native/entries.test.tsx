import { act, fireEvent, screen, within } from "expo-router/testing-library";
import * as searching from "@/search/search";
import { appStore } from "@/store/app-store";
import { phone } from "./phone";
import { ANA, call, launchWith, tapId, tapText, type, wait } from "./user";

const mockLoads = { numberingPlans: 0 };
jest.mock("libphonenumber-js/min", () => {
  mockLoads.numberingPlans++;
  return jest.requireActual("libphonenumber-js/min");
});

const DEPOT = { id: "c1", company: "Depot", phoneNumbers: [{ number: "555-0100 x204" }] };

test("numbering plans load with the first search for a number, and not before", async () => {
  await launchWith([{ ...ANA, phone: "+44 20 7946 0958" }]);
  await call("22");
  await tapId("tab-list");
  expect(mockLoads.numberingPlans).toBe(0);
  fireEvent.changeText(screen.getByTestId("search-field"), "020 7946");
  await wait();
  expect(screen.getByTestId("entry-22")).toBeVisible();
  expect(mockLoads.numberingPlans).toBe(1);
});

test("a contact picked in the form keeps Dial's code, and another number drops its extension", async () => {
  await launchWith([ANA]);
  phone.contact = DEPOT;
  type("07");
  await tapId("create-offer");
  await tapId("pick-contact");
  expect(screen.getByText(/204, will be saved as a note/)).toBeVisible();
  fireEvent.changeText(screen.getByTestId("field-phone"), "555-0199");
  await tapId("save-entry");
  expect([...appStore.state.getState().entries.values()][1]).toMatchObject({
    code: "07",
    name: "Depot",
    phone: "555-0199",
  });
  expect(screen.getByTestId("note-field")).toBeVisible();
  expect(screen.queryByTestId("note")).toBeNull();
});

test("leaving a picked contact's untouched form asks first", async () => {
  await launchWith([]);
  phone.contact = { ...DEPOT, phoneNumbers: [{ number: "555-0100" }] };
  await tapText("Pick from contacts");
  await tapText("Cancel");
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("with the codes up to 111 taken, Edit suggests 113", async () => {
  await launchWith(Array.from({ length: 111 }, (_, at) => ({ ...ANA, code: String(at + 1) })));
  await tapId("tab-list");
  await tapId("add-entry");
  await tapText("Add number");
  expect(screen.getByTestId("field-code")).toHaveDisplayValue("113");
});

test("a stored draft marks its row, and rebuilds no search", async () => {
  await launchWith([ANA]);
  await tapId("tab-list");
  const createSearch = jest.spyOn(searching, "createSearch");
  const [id] = appStore.state.getState().entries.keys();
  await act(() => appStore.write(() => ({ putDrafts: [{ id, speedDialId: id, text: "Gate" }] })));
  await wait();
  expect(within(screen.getByTestId("entry-22")).getByTestId("draft-mark")).toBeVisible();
  expect(createSearch).not.toHaveBeenCalled();
});
