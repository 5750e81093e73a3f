import { referenceMatches } from "@/dial/matching/reference.testkit";

function afterKey(code, key) {
  if (key === "clear") return "";
  return key === "backspace" ? code.slice(0, -1) : (code + key).slice(0, 6);
}

function overlapsWell(finger, key) {
  return key.at - finger.at >= 80 && key.at - finger.at <= 500;
}

/**
 * The touch rules as plainly as they can be written: the acts one by one in the order they began,
 * looking ahead to see how each finger ends. An act has `at`, and a finger also `endAt` and `end`.
 * It gives the numbers called, in order, and the code after each act.
 */
export function followRules(acts) {
  const calls = [];
  const codes = [];
  let code = "";
  let fingers = [];

  function isSpoiled(finger) {
    return acts
      .filter(({ at }) => at > finger.at && at < finger.endAt)
      .some(
        (act) =>
          act.leave ||
          (act.key && !overlapsWell(finger, act)) ||
          (act.changed && act.changed === finger.entry?.id),
      );
  }

  function firstToLift(candidates) {
    const lifting = candidates.filter((finger) => finger.end === "lift" && !isSpoiled(finger));
    return lifting.sort((a, b) => a.endAt - b.endAt)[0];
  }

  function takeCode(finger) {
    if (finger?.entry) calls.push(finger);
    code = finger?.pick ?? "";
    fingers = [];
  }

  for (const act of [...acts, { at: Infinity }]) {
    const lifted = firstToLift(fingers.filter(({ endAt }) => endAt < act.at));
    if (lifted) takeCode(lifted);

    function fresh() {
      return fingers.filter(({ at, endAt }) => endAt > act.at && act.at - at <= 500);
    }
    if (act.control) {
      const picked = fresh().find(({ pick }) => pick);
      if (picked) takeCode(picked);
      fingers = fingers.filter(({ pick }) => !pick);
    }

    if (act.leave) takeCode(null);
    else if (act.key) {
      const calling = fresh().filter((finger) => overlapsWell(finger, act));
      if (calling.length > 0) takeCode(firstToLift(calling));
      fingers = [];
      code = afterKey(code, act.key);
    } else if (act.control && fresh().length === 0) {
      const entry = code && (act.row ?? referenceMatches(act.entries, code)[0]?.entry);
      if (act.pick) fingers.push(act);
      else if (entry) fingers.push({ ...act, entry });
    }
    codes.push(code);
  }
  const called = calls.sort((a, b) => a.endAt - b.endAt).map(({ entry }) => entry.phone);
  return { called, codes };
}
