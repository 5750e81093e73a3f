import fc from "fast-check";
import { expect, test } from "vitest";
import { PEOPLE, play } from "./hands.testkit";
import { followRules } from "./oracle.testkit";

/** "2 0-50" is a finger on key 2 from 0 to 50 ms. A third word says how else than by a lift it ends. */
function readFinger(words) {
  const [name, times, end = "lift"] = words.split(" ");
  const [at, endAt] = times.split("-").map(Number);
  const [, kind = "key", code] = /^(call|row|pick)(\d*)$/.exec(name) ?? [];
  const row = PEOPLE.find((entry) => entry.code === code);
  const aim = { key: { key: name }, call: {}, row: { row }, pick: { pick: code } }[kind];
  return { control: `${kind} ${name}`, at, endAt, end, ...aim };
}

test.each([
  ["a key still down blocks no call", "2 0-50, 2 100-210, call 200-260", ["22"], ""],
  ["nor a row", "2 0-50, 2 100-300, row221 200-260", ["221"], ""],
  ["a late lift calls", "5 0-50, call 100-9000", ["5"], ""],
  ["a digit at 80 ms starts the next code", "5 0-50, call 100-300, 1 180-400", ["5"], "1"],
  ["and one at 500 ms", "5 0-50, call 100-700, 1 600-800", ["5"], "1"],
  ["a call 79 ms before a digit came too early", "2 0-50, call 100-300, 2 179-200", [], "22"],
  ["a finger down for 501 ms is resting", "2 0-50, call 100-900, 2 601-700", [], "22"],
  ["a cancelled call keeps its code", "5 0-50, call 100-200 cancel", [], "5"],
  ["a taken code never comes back", "5 0-50, call 100-400 cancel, 1 200-250", [], "1"],
  [
    "a disabled button takes no code",
    "9 0-9, 9 10-19, 9 20-29, 9 30-39, call 50-300, 1 200-250",
    [],
    "99991",
  ],
  ["two fingers on one code call the first", "2 0-50, call 100-400, row221 200-300", ["22"], ""],
  ["a resting finger blocks no tap", "2 0-50, row221 100-2000, call 900-950", ["22"], ""],
  ["a lost lift blocks no tap", "5 0-50, call 100-0 lost, call 300-350", ["5"], ""],
  ["a row left on a slow screen calls nobody", "2 0-50, call 100-150, row221 200-250", ["22"], ""],
  [
    "the same code twice is two calls",
    "5 0-50, call 100-300, 5 200-250, call 400-450",
    ["5", "5"],
    "",
  ],
  ["a code still being tapped is the one called", "3 0-50, pick5 100-210, call 200-260", ["5"], ""],
])("%s", async (_, fingers, codes, left) => {
  const result = await play(fingers.split(", ").map(readFinger));
  expect([result.called, result.codes.at(-1)]).toEqual([codes.map((code) => `555${code}`), left]);
});

const move = fc.record({
  what: fc.constantFrom(
    ..."222211359".split(""),
    ..."call call call call row row pick backspace clear edit delete leave".split(" "),
  ),
  gap: fc.oneof(fc.integer({ min: 1, max: 300 }), fc.constantFrom(79, 80, 500, 501, 1200)),
  held: fc.oneof(fc.nat(150), fc.nat(900)),
  end: fc.constantFrom("lift", "lift", "lift", "lift", "lift", "cancel", "lost"),
  drift: fc.constantFrom(0, 0, 5, 32, 35),
  who: fc.nat(4),
});
const answer = fc.record({
  result: fc.constantFrom("placed", "denied", "unsupported", new Error("Telecom refused")),
  delay: fc.constantFrom(0, 400, 3000, Infinity),
});

function toActs(moves) {
  let entries = PEOPLE;
  let at = 0;
  const acts = moves.map(({ what, gap, held, who, ...ending }, position) => {
    at += gap;
    const entry = entries[who % entries.length];
    if (what === "leave" || !entry) return { at, leave: true };
    if (what === "edit" || what === "delete") {
      const edited = what === "edit" ? [{ ...entry, phone: `${entry.phone}0` }] : [];
      entries = [...entries.filter((other) => other !== entry), ...edited];
      const change = what === "edit" ? { putEntries: edited } : { deleteEntries: [entry] };
      return { at, changed: entry.id, change };
    }
    // The fraction keeps any two events from happening at one moment.
    const finger = { at, liftAt: at + held + (position + 1) / 100, entries, ...ending };
    if (what === "call") return { ...finger, control: "call" };
    if (what === "row") return { ...finger, control: `row ${who}`, row: entry };
    if (what === "pick") return { ...finger, control: `pick ${who}`, pick: entry.code };
    return { ...finger, control: `key ${what}`, key: what };
  });
  return acts.map((act) => (act.control ? { ...act, ...endingOf(act, acts) } : act));
}

/** A cancel ends every finger on its control, and a lost finger is missed at the next landing there. */
function endingOf(finger, acts) {
  const here = acts.filter(({ control }) => control === finger.control);
  const own = finger.end === "lost" ? here.find(({ at }) => at > finger.at)?.at : finger.liftAt;
  const cancels = here.filter(({ end, liftAt }) => end === "cancel" && liftAt > finger.at);
  const endAt = Math.min(own ?? Infinity, ...cancels.map(({ liftAt }) => liftAt));
  const isSwipe = finger.control !== "call" && finger.drift > 32;
  const isSpoiled = finger.end === "lift" && (endAt < own || isSwipe);
  return { endAt, end: isSpoiled ? "spoiled" : finger.end };
}

test("in 10,000 random sequences the calls and the code are what the rules give", async () => {
  let callCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(move, { maxLength: 24, size: "max" })),
      fc.array(answer, { minLength: 1, maxLength: 4 }),
      async (moves, answers) => {
        const acts = toActs(moves);
        const result = await play(acts, answers);
        expect(result).toEqual(followRules(acts));
        callCount += result.called.length;
      },
    ),
    { numRuns: 10_000 },
  );
  expect(callCount).toBeGreaterThan(5000);
});
