import { ANA, person } from "../support/samples.mts";
import { expect, test } from "./fixtures.mts";

const WHOLE = { ratio: 0.99 };
const LONG = "Leave the boxes by the rear door and ring twice. ".repeat(35);

async function openWith(app, notes) {
  await app.startWith([{ ...ANA, notes: person("22", "", { notes }).notes }]);
  await app.openEntry("22");
}

for (const [width, height, count] of [
  [360, 568, 1],
  [412, 843, 4],
]) {
  test(`${count} of four notes show at ${width}×${height} without scrolling`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await openWith(app, ["Gate 4821", "Left parcel", "Ring twice", "Closed on Mondays"]);
    await app.id("pin-note").first().click();
    await expect(app.text("Pinned")).toBeVisible();
    for (const field of ["22", ANA.name, ANA.phone, ANA.jobTitle, ANA.company, "Typed number"]) {
      await expect(app.text(field)).toBeInViewport(WHOLE);
    }
    await expect(app.id("note").nth(count - 1)).toBeInViewport(WHOLE);
  });
}

// A browser shows no keyboard, so the window gives up the height that one would take.
for (const [width, height, aboveKeyboard] of [
  [320, 568, 280],
  [412, 843, 480],
  [843, 388, 170],
]) {
  test(`at ${width}×${height} and 200%, a field and its button stay above the keyboard`, async ({
    app,
    page,
  }) => {
    await app.setTextScale(2);
    await openWith(app, ["Gate 4821", "Left parcel", "Ring twice"]);
    for (const [opener, field, button] of [
      [app.id("note-field"), "note-field", "add-note"],
      [app.button("Edit note").last(), "note-edit-field", "save-note"],
    ]) {
      await page.setViewportSize({ width, height });
      await opener.click();
      await page.setViewportSize({ width, height: aboveKeyboard });
      for (const text of ["Short", LONG]) {
        await page.keyboard.insertText(text);
        await expect(app.id(button)).toBeInViewport(WHOLE);
        await expect(app.id(field)).toBeInViewport(WHOLE);
      }
    }
  });
}

test("a long note is folded until it is asked for", async ({ app }) => {
  await openWith(app, [LONG, "Gate 4821"]);
  await expect(app.text("Gate 4821")).toBeInViewport();
  await app.button("Show all").click();
  const text = app.id("note-text").first();
  await expect.poll(() => text.evaluate((node) => node.scrollHeight - node.clientHeight)).toBe(0);
  await app.button("Show less").click();
  await expect(text).toBeInViewport(WHOLE);
});

for (const place of [3, 400]) {
  test(`a search that hit the end of note ${place} of 500 opens on its marked words`, async ({
    app,
  }) => {
    const notes = Array.from({ length: 500 }, (_, at) => `Delivery ${at}`);
    notes[place] = `${LONG} The café has the spare key.`;
    await app.startWith([person("1", "Depot", { notes })]);
    await app.tab("list");
    await app.id("search-field").fill("spare cafe");
    await expect(app.id("entry-1")).toContainText("spare");
    await app.id("entry-1").click();
    const marks = app.id("note").getByTestId("mark");
    await expect(marks).toHaveText(["café", "spare"]);
    await expect(marks.first()).toBeInViewport(WHOLE);
  });
}

/** Where a piece of a note's text starts on screen. */
function leftOf(note, piece) {
  return note.evaluate(({ firstChild }, wanted) => {
    const range = new Range();
    range.setStart(firstChild, firstChild.data.indexOf(wanted));
    range.setEnd(firstChild, range.startOffset + wanted.length);
    return range.getBoundingClientRect().left;
  }, piece);
}

test("groups of digits keep their order inside a right-to-left note", async ({ app }) => {
  const notes = ["שער 555 0143 אחורי", "اتصل 555-0143 مساء"];
  await openWith(app, notes);
  for (const [at, text] of notes.entries()) {
    const pieces = [text.split(" ").at(-1), "555", "0143", text.split(" ")[0]];
    const lefts = await Promise.all(
      pieces.map((piece) => leftOf(app.id("note-text").nth(at), piece)),
    );
    expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
  }
  await app.id("back").click();
  expect((await app.storedEntries())[0].notes.map(({ text }) => text)).toEqual(notes);
});
