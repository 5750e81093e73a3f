import { expect, test } from "vitest";
import { createCallFlow } from "./call-flow";

const ANA = { id: "ana", phone: "+1 (202) 555-0143" };

function phoneThat({ places = "placed", opens = "placed" } = {}) {
  const phone = { log: [], now: 0 };
  function answering(action, result) {
    return async (number) => {
      phone.log.push(`${action} ${number}`);
      if (result instanceof Error) throw result;
      return result;
    };
  }
  const service = { placeCall: answering("call", places), openDialer: answering("dialer", opens) };
  return Object.assign(
    phone,
    createCallFlow(service, () => phone.now),
  );
}

const CALL = "call +1(202)5550143";
const DIALER = "dialer +1(202)5550143";

test.each([
  [{}, true, null, [CALL]],
  [{ places: "denied" }, true, "denied", [CALL, DIALER]],
  [{ places: "denied", opens: "unsupported" }, false, "unsupported", [CALL, DIALER]],
  [{ places: "unsupported" }, false, "unsupported", [CALL]],
  [{ places: new Error("no service") }, false, "failed", [CALL]],
])(
  "a phone that answers %j: handed over %s, message %s",
  async (answers, isHandedOver, problem, log) => {
    const phone = phoneThat(answers);
    expect(await phone.call(ANA)).toBe(isHandedOver);
    expect([phone.state.getState().problem, phone.log]).toEqual([problem, log]);
  },
);

test.each(["112", "911", "999", "000", "110", "118", "119"])(
  "%s goes to the dialer with no message",
  async (number) => {
    const phone = phoneThat({ places: "denied" });
    await phone.call({ id: "help", phone: [...number].join("-") });
    expect([phone.state.getState().problem, phone.log]).toEqual([null, [`dialer ${number}`]]);
  },
);

test("taps during a call's start, or just after it, place no second call", async () => {
  const phone = phoneThat();
  await Promise.all([phone.call(ANA), phone.call({ id: "bob", phone: "555" })]);
  phone.now = 400;
  await phone.call(ANA);
  expect(phone.log).toEqual([CALL]);
});

test("the same entry can be called again a moment later, or at once with a new code", async () => {
  const phone = phoneThat();
  await phone.call(ANA);
  phone.now = 1500;
  await phone.call(ANA);
  phone.forget();
  await phone.call(ANA);
  expect(phone.log).toEqual([CALL, CALL, CALL]);
});
