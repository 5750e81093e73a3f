import { emWidth } from "./text-width";

export interface Box {
  width: number;
  height: number;
}

interface Fit {
  size: number;
  lines: number;
}

export const SMALLEST_TEXT = 14;

// A line can break after a space or a hyphen.
const WORDS = /[^ -]*-+ *|[^ -]+ */g;
// Chinese and Japanese break anywhere.
const UNSPACED = /[\u2e80-\u9fff]/;

export function snugLine(size: number): number {
  return Math.round(size * 1.2);
}

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(value, most));
}

/** How many lines `text` takes, and whether a word has to break for it. */
export function wrapText(text: string, lineEms: number) {
  let lines = 1;
  let used = 0;
  let breaksWord = false;
  for (const word of text.match(WORDS) ?? []) {
    const ink = emWidth(word.trimEnd());
    if (used > 0 && used + ink > lineEms) {
      lines++;
      used = 0;
    }
    const breaks = Math.max(0, Math.ceil(ink / lineEms) - 1);
    breaksWord ||= breaks > 0 && !UNSPACED.test(word);
    lines += breaks;
    used += emWidth(word) - breaks * lineEms;
  }
  return { lines, breaksWord };
}

/** As `wrapText` counts, for text that has line breaks of its own. */
export function countLines(text: string, lineEms: number): number {
  return text.split("\n").reduce((sum, part) => sum + wrapText(part, lineEms).lines, 0);
}

/** Text first wraps as far as its box allows, then shrinks, and only then is cut. */
export function fitText(text: string, box: Box, wanted: number): Fit {
  const width = emWidth(text);
  for (let size = Math.floor(Math.min(wanted, box.height / 1.2)); ; size--) {
    const lines = Math.max(1, Math.floor(box.height / snugLine(size)));
    if (size <= SMALLEST_TEXT || width * size <= box.width) return { size, lines };
    if (width * size > box.width * lines) continue;
    const wrapped = wrapText(text, box.width / size);
    if (wrapped.lines <= lines && !wrapped.breaksWord) return { size, lines };
  }
}
