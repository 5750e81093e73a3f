import { screen } from "expo-router/testing-library";
import { filesIn } from "./files";
import { later, phone } from "./phone";
import { ANA, launchWith, tapId, wait } from "./user";

const FILE_NAME = expect.stringMatching(/^speeddial-\d{8}\.json$/);
const PREVIEW = "1 entry, 1 code conflict";
const VIDEO = { name: "holiday.mp4", contents: Buffer.alloc(70_000_000) };

beforeEach(async () => {
  await launchWith([ANA]);
  await tapId("tab-settings");
});

test("export shares a file that import reads, leaving no copy and the user's own file", async () => {
  await tapId("export");
  expect(phone.shared).toMatchObject([{ name: FILE_NAME }]);
  phone.chosenFile = { ...phone.shared[0], name: "mine.json" };
  await tapId("import");
  expect(screen.getByText(PREVIEW)).toBeOnTheScreen();
  expect([filesIn("cache"), filesIn("user")]).toEqual([[FILE_NAME], ["mine.json"]]);
  await tapId("import-replace");
  expect(screen.getByTestId("import-result")).toBeVisible();
});

test("a second export on one day holds the list as it is by then", async () => {
  await tapId("export");
  const contents = phone.shared[0].contents.replace("Ana Ruiz", "Ana");
  phone.chosenFile = { name: "shorter.json", contents };
  await tapId("import");
  await tapId("import-replace");
  await tapId("export");
  expect(phone.shared.map((file) => JSON.parse(file.contents).entries[0].name)).toEqual([
    "Ana Ruiz",
    "Ana",
  ]);
});

test("without sharing, the file is kept and the user is told where", async () => {
  phone.canShare = false;
  await tapId("export");
  const [name] = filesIn("cache");
  expect(screen.getByText(/Sharing isn't available/)).toHaveTextContent(name, { exact: false });
});

test("a share sheet that stays open is not opened twice, and closing it claims no save", async () => {
  phone.shareSheet = later();
  await tapId("export");
  await tapId("export");
  expect(phone.shared).toHaveLength(1);
  expect(screen.queryByText(/Couldn't/)).toBeNull();
  phone.shareSheet.give();
  await wait();
  expect(screen.getByTestId("export-result")).not.toHaveTextContent(/saved/i);
  // Android answers before the receiving app has read the file.
  expect(filesIn("cache")).toEqual([FILE_NAME]);
});

test("a share sheet that fails is reported, and the next export works", async () => {
  phone.shareSheet = later();
  await tapId("export");
  phone.shareSheet.give(Promise.reject(new Error("Failed to share the file")));
  await wait();
  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't/);
  phone.shareSheet = null;
  await tapId("export");
  expect(screen.queryByRole("alert")).toBeNull();
});

test.each([false, true])(
  "a video is refused by its size, uncopied and undeleted (size hidden: %s)",
  async (hidesSize) => {
    phone.chosenFile = { ...VIDEO, hidesSize };
    await tapId("import");
    expect(screen.getByText(/64\sMB/)).toBeVisible();
    expect(phone.bytesCopiedOnMainThread).toBe(0);
    expect([filesIn("cache"), filesIn("user")]).toEqual([[], [VIDEO.name]]);
  },
);

test("a backup that comes late, from a provider that gives no size, is read", async () => {
  await tapId("export");
  const choice = (phone.chosenFile = later());
  await tapId("import");
  await tapId("import");
  await wait(60_000);
  choice.give({ ...phone.shared[0], hidesSize: true });
  for (let step = 0; step < 20; step++) await wait(100);
  expect(screen.getByText(PREVIEW)).toBeOnTheScreen();
  expect(screen.queryByText(/Couldn't/)).toBeNull();
});

test("cancelling the file picker shows nothing", async () => {
  await tapId("import");
  expect(screen.queryByText(/code conflict|Not a valid|Couldn't/)).toBeNull();
  expect(screen.getByTestId("import")).not.toBeBusy();
});
