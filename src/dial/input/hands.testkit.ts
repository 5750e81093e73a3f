import { createStore } from "zustand/vanilla";
import { createCallFlow } from "@/calling/call-flow";
import { entryWith } from "@/model/records.testkit";
import { applyChange, emptyDirectory } from "@/store/directory";
import { trackFingers } from "@/ui/touch/fingers";
import { createDialer } from "./dialer";

export const PEOPLE = ["22", "221", "5", "31", "1"].map((code) =>
  entryWith(code, { id: code, phone: `555${code}` }),
);

const START = applyChange(emptyDirectory(), { putEntries: PEOPLE });
const KINDS = { key: "key", call: "button", row: "row", pick: "row" };

let fingerCount = 0;

function targetOf({ row, pick }) {
  if (row) return { kind: "call", callee: row };
  return pick ? { kind: "pick", code: pick } : { kind: "topMatch" };
}

/**
 * Plays acts, as the oracle takes them, through the real fingers, machine and call flow. The phone
 * gives `answers` in turn: a result or an error, after a delay that may be endless.
 */
export async function play(acts, answers = [{ result: "placed", delay: 0 }]) {
  const directory = createStore(() => START);
  const [called, codes, steps] = [[], [], []];
  const controls = new Map();
  let now = 0;
  let landing;

  function placeCall(number) {
    const { result, delay } = answers[called.length % answers.length];
    called.push(number);
    return new Promise((resolve, reject) => {
      const settle = result instanceof Error ? reject : resolve;
      if (delay < Infinity) steps.push([now + delay, () => settle(result)]);
    });
  }
  const service = { placeCall, openDialer: async () => "placed", askPermission: async () => false };
  const flow = createCallFlow({
    service,
    clock: () => now,
    needsSystemDialer: () => false,
    onCall() {},
  });
  const dialer = createDialer(directory, flow);

  const listener = {
    onLand(finger) {
      finger.at = now;
      if (landing.key) dialer.send({ kind: "key", key: landing.key, at: now });
      else dialer.send({ kind: "land", finger, target: targetOf(landing) });
    },
    onEnd: (finger, kind) => dialer.send({ kind, finger }),
  };

  function touch(act, id) {
    const kind = KINDS[act.control.split(" ")[0]];
    const control = controls.get(act.control) ?? {
      ...trackFingers(kind, {}, listener),
      down: new Set(),
    };
    controls.set(act.control, control);
    // Each finger is far from the last, so that the guard against second taps has no say.
    const data = { id, absoluteX: 0, absoluteY: 100 * ++fingerCount };
    landing = act;
    control.land({ changedTouches: [data], allTouches: [...control.down.add(data)] });
    if (act.end === "lost") return void control.down.delete(data);
    const moved = { ...data, absoluteX: act.drift ?? 0 };
    const ending = act.end === "cancel" ? control.cancel : control.lift;
    steps.push([
      act.liftAt ?? act.endAt,
      () => control.down.delete(data) && ending({ changedTouches: [moved] }),
    ]);
  }

  function begin(act, id) {
    if (act.control) touch(act, id);
    if (act.leave) dialer.send({ kind: "leave" });
    if (act.change) directory.setState(applyChange(directory.getState(), act.change), true);
    codes.push(dialer.state.getState().code);
  }

  steps.push(...acts.map((act, id) => [act.at, () => begin(act, id)]));
  while (steps.length > 0) {
    const [at, step] = steps.sort(([a], [b]) => b - a).pop();
    now = at;
    await step();
  }
  return { called, codes: [...codes, dialer.state.getState().code] };
}
