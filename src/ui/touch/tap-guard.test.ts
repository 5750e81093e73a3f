import { expect, test } from "vitest";
import { createTapGuard } from "./tap-guard";

const TAP = { x: 100, y: 100, at: 1000 };
const AGAIN = { x: 110, y: 120, at: 1150 };

function scene() {
  const guard = createTapGuard();
  function add(fields = {}) {
    const control = { layer: "app", isShown: true, x: 0, y: 110, ...fields };
    control.stance = () => (control.isShown ? { ...control } : null);
    guard.register(control);
    return control;
  }
  return { guard, add, tapped: add({ y: 60 }) };
}

test("the tapped control, and a neighbour that was already there, work at once", () => {
  const { guard, add, tapped } = scene();
  const neighbour = add();
  guard.noteTap(tapped, TAP);
  expect([guard.admits(tapped, AGAIN), guard.admits(neighbour, AGAIN)]).toEqual([true, true]);
});

test.each([
  ["was hidden", { isShown: false }, { isShown: true }],
  ["was under a sheet", { layer: "beneath" }, {}],
  ["showed another entry", { subject: "ana" }, { subject: "bob" }],
  ["stood elsewhere", { y: 200 }, { y: 110 }],
])("a control that %s ignores the second tap", (_, before, after) => {
  const { guard, add, tapped } = scene();
  const control = add(before);
  guard.noteTap(tapped, TAP);
  Object.assign(control, after);
  expect(guard.admits(control, AGAIN)).toBe(false);
});

test.each([
  [{ at: 1700 }, false],
  [{ at: 1701 }, true],
  [{ x: 140 }, false],
  [{ x: 141 }, true],
])("a new control, touched at %j: %s", (change, isAdmitted) => {
  const { guard, add, tapped } = scene();
  guard.noteTap(tapped, TAP);
  expect(guard.admits(add(), { ...TAP, ...change })).toBe(isAdmitted);
});

test("an ignored touch leaves the guard up, and a touch elsewhere ends it", () => {
  const { guard, add, tapped } = scene();
  guard.noteTap(tapped, TAP);
  const brought = add();
  expect([guard.admits(brought, AGAIN), guard.admits(brought, AGAIN)]).toEqual([false, false]);
  guard.noteTouch({ ...AGAIN, y: 400 });
  expect(guard.admits(brought, AGAIN)).toBe(true);
});
