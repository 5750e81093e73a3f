// Inter's advances in ems: the wider of its two weights, rounded up, with tabular digits.
const ASCII_WIDTHS = {
  0.27: "ijl",
  0.3: " I",
  0.33: "!',.:;",
  0.36: "`t|",
  0.39: "()/[\\]fr",
  0.48: "{}-^_",
  0.54: '"*?s',
  0.57: "Lakxz",
  0.6: "FJcevy",
  0.63: "Ebdghnopqu",
  0.66: "#$&0123456789BPRSTZ",
  0.69: "+<=>K~",
  0.72: "AVXY",
  0.75: "CDGHU",
  0.78: "NOQ",
  0.84: "w",
  0.93: "mM",
  1.02: "@%W",
};

const widths = new Map(
  Object.entries(ASCII_WIDTHS).flatMap(([width, characters]) =>
    characters.split("").map((character) => [character, Number(width)] as const),
  ),
);

function estimate(character: string): number {
  const unaccented = widths.get(character.normalize("NFKD").charAt(0));
  if (character < "\u2000" && unaccented) return unaccented;
  if (/[\p{M}\p{Cf}]/u.test(character)) return 0;
  if ("‘’·".includes(character)) return 0.33;
  if (character > "\u2000") return 1.15;
  return character === character.toLowerCase() ? 0.66 : 0.78;
}

/** An estimate, which lets text fit in the frame that it appears in. */
export function emWidth(text: string): number {
  let total = 0;
  for (const character of text) {
    let width = widths.get(character);
    if (width === undefined) widths.set(character, (width = estimate(character)));
    total += width;
  }
  return total;
}

export function codeWidth(length: number, size: number): number {
  return Math.ceil(emWidth("0") * length * size);
}
