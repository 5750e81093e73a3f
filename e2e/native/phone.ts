/** The state of the stand-in phone. Tests set its answers, and read what reached it. */
export const phone = {};

/** An answer that the test gives when it chooses, by `answer.give(value)`, or never. */
export function later() {
  let give;
  const answer = new Promise((resolve) => (give = resolve));
  return Object.assign(answer, { give });
}
