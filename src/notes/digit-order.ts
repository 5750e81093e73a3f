// Hebrew, Arabic, Syriac, Thaana, N'Ko and their neighbours, their presentation forms, and Adlam.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{1e900}-\u{1e95f}]/u;

const GROUP = String.raw`(?:\p{Nd}+[A-Za-z]*|\(\+?\p{Nd}+\))`;
const JOINT = String.raw`(?:[.,:/]|[\p{Zs}\p{Pd}#*]{0,3})`;
const NUMBER = `[+#*]?${GROUP}(?:${JOINT}${GROUP})*[#*]?`;
// Digits that follow a left-to-right letter run its way already, and must stay joined to it.
const LEFT_TO_RIGHT_RUN = String.raw`(?!${RIGHT_TO_LEFT.source})\p{L}[^\p{L}\n]*`;
const RUNS = new RegExp(`${LEFT_TO_RIGHT_RUN}|(${NUMBER})`, "gu");

/**
 * Text to show, never to store. Among right-to-left words "555 0143" would be drawn as "0143 555",
 * so each number is wrapped in an invisible left-to-right isolate.
 */
export function keepDigitOrder(text: string): string {
  if (!RIGHT_TO_LEFT.test(text)) return text;
  return text.replace(RUNS, (run, number?: string) => (number ? `\u2066${number}\u2069` : run));
}
