import { setImmediate as settle } from "node:timers/promises";
import { expect, test } from "vitest";
import { bareNumber, createCallFlow } from "./call-flow";

const ANA = { id: "ana", phone: "+1 (202) 555-0143" };
const BOB = { id: "bob", phone: "555" };
const CALL = "call +1(202)5550143";
const DIALER = "dialer +1(202)5550143";
const NEVER = new Promise(() => {});

function later() {
  let give;
  const answer = new Promise((resolve) => (give = resolve));
  return Object.assign(answer, { give });
}

function phoneThat(answers = {}) {
  const phone = { log: [], now: 0, call: "placed", dialer: "placed", ask: false, ...answers };
  function answering(action) {
    return async (number) => {
      phone.log.push(number ? `${action} ${number}` : action);
      if (phone[action] instanceof Error) throw phone[action];
      return phone[action];
    };
  }
  const flow = createCallFlow({
    service: {
      placeCall: answering("call"),
      openDialer: answering("dialer"),
      askPermission: answering("ask"),
      hasPermission: async () => phone.call !== "denied",
    },
    clock: () => phone.now,
    needsSystemDialer: (digits) => digits === "112",
    onCall() {},
  });
  async function tap(callee) {
    void flow.call(callee);
    await settle();
  }
  return { phone, flow, tap, problem: () => flow.state.getState().problem };
}

test.each([
  [{}, undefined, [CALL]],
  [{ call: "denied" }, "denied", [CALL, "ask", DIALER]],
  [{ call: "denied", dialer: new Error("no app") }, "unsupported", [CALL, "ask", DIALER]],
  [{ call: "unsupported" }, "unsupported", [CALL]],
  [{ call: new Error("refused") }, undefined, [CALL, DIALER]],
  [{ call: new Error("refused"), dialer: "unsupported" }, "unsupported", [CALL, DIALER]],
])("a phone that answers %o leaves the message %s", async (answers, kind, log) => {
  const { phone, flow, tap, problem } = phoneThat(answers);
  await tap(ANA);
  expect([problem()?.kind, phone.log]).toEqual([kind, log]);
  expect(flow.state.getState().lastCall).toEqual(kind === "unsupported" ? null : { id: "ana" });
});

test("a second call to one entry needs a second, or a key", async () => {
  const { phone, flow, tap } = phoneThat();
  const counts = [];
  for (const between of [
    () => {},
    () => (phone.now = 999),
    () => (phone.now = 1000),
    flow.noteKey,
  ]) {
    between();
    await tap(ANA);
    counts.push(phone.log.length);
  }
  expect(counts).toEqual([1, 1, 2, 3]);
});

test("a call with no answer blocks no later call", async () => {
  const { phone, tap } = phoneThat({ call: NEVER });
  for (const callee of [ANA, BOB, bareNumber("112")]) await tap(callee);
  expect(phone.log).toEqual([CALL, "call 555", "dialer 112"]);
});

test.each([
  [true, "call 555"],
  [false, "dialer 555"],
])(
  "two calls share one question, and the answer %s goes to the latest",
  async (isGranted, last) => {
    const { phone, tap } = phoneThat({ call: "denied", ask: later() });
    await tap(ANA);
    await tap(BOB);
    phone.call = "placed";
    phone.ask.give(isGranted);
    await settle();
    expect(phone.log).toEqual([CALL, "ask", "call 555", last]);
  },
);

test("a question whose answer was lost is asked again", async () => {
  const { phone, tap } = phoneThat({ call: "denied", ask: NEVER });
  await tap(ANA);
  Object.assign(phone, { now: 5000, ask: false, log: [] });
  await tap(ANA);
  expect(phone.log).toEqual([CALL, "ask", DIALER]);
});

test("a failure goes with the next key or call, and one that comes after that call is stale", async () => {
  const { phone, flow, tap, problem } = phoneThat({ call: "unsupported" });
  await tap(ANA);
  expect(problem()).toEqual({ kind: "unsupported", callee: ANA });
  flow.noteKey();
  expect(problem()).toBeNull();

  await tap(ANA);
  const slow = (phone.call = later());
  await tap(ANA);
  expect([problem(), phone.log.length]).toEqual([null, 3]);
  phone.call = "placed";
  await tap(BOB);
  slow.give("unsupported");
  await settle();
  expect(problem()).toBeNull();
});

test("the plea for permission stays until the permission is given", async () => {
  const { phone, flow, tap, problem } = phoneThat({ call: "denied" });
  await tap(ANA);
  await flow.reviewPermission();
  expect(problem().kind).toBe("denied");
  phone.call = "placed";
  await flow.reviewPermission();
  expect(problem()).toBeNull();
});
