import { expect, test } from "vitest";
import { palettes } from "./theme";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = Number.parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const PAIRS = [
  ...["text", "muted", "accent", "warning", "danger"].flatMap((ink) =>
    ["page", "card", "well"].map((ground) => [ink, ground]),
  ),
  ["onAccent", "accent"],
  ["onDanger", "danger"],
];

test.each(Object.entries(palettes))(
  "all text in %s has a contrast of at least 4.5",
  (_, colors) => {
    const faint = PAIRS.filter(([ink, ground]) => {
      const ratio = luminance(colors[ink]) / luminance(colors[ground]);
      return Math.max(ratio, 1 / ratio) < 4.5;
    });
    expect(faint).toEqual([]);
  },
);
