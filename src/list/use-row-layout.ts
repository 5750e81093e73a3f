import { useWindowDimensions } from "react-native";
import type { CodeIndex } from "@/model/code-index";
import { useTextScale } from "@/ui/appearance";
import { COLUMN_WIDTH, space, typeSize } from "@/ui/theme";

export interface RowLayout {
  /** Room for the list's longest code, so that names line up. Null puts the code above the name. */
  codeWidth: number | null;
  scale: number;
}

const DIGIT_EMS = 0.67;
const FEWEST_DIGITS = 3;
// Fourteen letters.
const NAME_EMS = 8;

export function useRowLayout(index: CodeIndex): RowLayout {
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.lg;
  const scale = Math.min(useTextScale(), room / NAME_EMS / typeSize.body);
  const fontSize = Math.round(typeSize.body * scale);
  const lengths = index.filter((shelf) => shelf.entries.length > 0).map((shelf) => shelf.length);
  const codeWidth = Math.ceil(Math.max(FEWEST_DIGITS, ...lengths) * DIGIT_EMS * fontSize);
  const hasColumns = room - codeWidth - space.md >= NAME_EMS * fontSize;
  return { codeWidth: hasColumns ? codeWidth : null, scale };
}
