import { screen } from "expo-router/testing-library";
import { phone } from "./phone";
import { ANA, launchWith, tapId } from "./user";

beforeEach(async () => {
  await launchWith([ANA]);
  await tapId("tab-settings");
});

test("export shares a file that import reads, and the picker's copy is deleted", async () => {
  await tapId("export");
  expect(phone.shared).toEqual([
    expect.stringMatching(/^file:\/\/\/cache\/speeddial-\d{8}\.json$/),
  ]);
  phone.chosenFile = phone.shared[0];
  await tapId("import");
  expect(screen.getByText("1 entry, 1 code conflict")).toBeOnTheScreen();
  expect(phone.files.size).toBe(0);
  await tapId("import-replace");
  expect(screen.getByTestId("import-result")).toHaveTextContent(/1 added/);
});

test("without sharing, the file is kept and the user is told where", async () => {
  phone.canShare = false;
  await tapId("export");
  const [uri] = phone.files.keys();
  expect(
    screen.getByText(`Sharing isn't available on this device. The file is kept at ${uri}`),
  ).toBeVisible();
});

test("cancelling the file picker shows nothing", async () => {
  await tapId("import");
  expect(screen.queryByText(/code conflict|Not a valid|Couldn't/)).toBeNull();
});
