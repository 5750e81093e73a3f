export interface Box {
  width: number;
  height: number;
}

export interface Fit {
  fontSize: number;
  lineHeight: number;
  lines: number;
}

const SMALLEST = 14;
const SMALLEST_ON_ONE_LINE = 19;

/** Widths in Inter, in ems and rounded up. Estimating lets text fit in the frame it appears in. */
function characterWidth(character: string): number {
  if (" ijlI.,:;'!|".includes(character)) return 0.3;
  if ("frt()-".includes(character)) return 0.42;
  if ("mwMW@%".includes(character)) return 1;
  if (character > "\u2000") return 1.15;
  return character === character.toLowerCase() ? 0.62 : 0.75;
}

export function emWidth(text: string): number {
  let width = 0;
  for (const character of text) width += characterWidth(character);
  return width;
}

function countLines(text: string, lineEms: number): number {
  let lines = 1;
  let used = 0;
  for (const word of text.split(" ")) {
    const width = emWidth(word);
    if (used > 0 && used + width > lineEms) {
      lines++;
      used = 0;
    }
    const breaks = Math.floor(width / lineEms);
    lines += breaks;
    used += width - breaks * lineEms + emWidth(" ");
  }
  return lines;
}

function fitAt(fontSize: number, box: Box): Fit {
  const lineHeight = Math.round(fontSize * 1.2);
  return { fontSize, lineHeight, lines: Math.max(1, Math.floor(box.height / lineHeight)) };
}

/** Text first shrinks, then wraps and shrinks further, and only then is cut. */
export function fitText(text: string, box: Box, wanted: number): Fit {
  const largest = Math.floor(Math.min(wanted, box.height / 1.2));
  const onOneLine = Math.min(largest, Math.floor(box.width / emWidth(text)));
  if (onOneLine >= Math.min(largest, SMALLEST_ON_ONE_LINE)) return fitAt(onOneLine, box);

  for (let size = largest; size > SMALLEST; size--) {
    const fit = fitAt(size, box);
    if (countLines(text, box.width / size) <= fit.lines) return fit;
  }
  return fitAt(SMALLEST, box);
}
