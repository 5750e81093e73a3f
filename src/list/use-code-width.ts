import { useWindowDimensions } from "react-native";
import { longestCodeLength, type CodeIndex } from "@/model/code-index";
import { useTypography } from "@/ui/text";
import { codeWidth } from "@/ui/text-width";
import { COLUMN_WIDTH, space } from "@/ui/theme";

const FEWEST_DIGITS = 3;
// Fourteen letters.
const NAME_EMS = 8;

/** Room for the list's longest code, so that names line up. Null puts the code above the name. */
export function useCodeWidth(index: CodeIndex): number | null {
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.lg;
  const { fontSize } = useTypography({});
  const width = codeWidth(Math.max(FEWEST_DIGITS, longestCodeLength(index)), fontSize);
  const hasColumns = room - width - space.md >= NAME_EMS * fontSize;
  return hasColumns ? width : null;
}
