import type { Box } from "@/ui/fit";
import { space, TARGET } from "@/ui/theme";

export const CODE_HEIGHT = 48;
export const CALL_HEIGHT = 64;

const WIDEST = 520;
const TALL_PAGE = 700;
const LEAST_RESULTS = 48;
const SCROLLING_RESULTS = 160;

export interface DialLayout {
  width: number;
  keyHeight: number;
  /** The room above the code display, for results and notices. */
  upperHeight: number;
  /** Too little room for a notice and a row at once. */
  isTight: boolean;
  /** Too short even for the fixed controls. */
  scrolls: boolean;
}

/** Laid out from the bottom: only the results flex, so no key ever moves. */
export function layOutDial(page: Box): DialLayout {
  const keyHeight = page.height >= TALL_PAGE ? 80 : 64;
  const room = page.height - (CODE_HEIGHT + 4 * keyHeight + CALL_HEIGHT + 2 * space.sm);
  const scrolls = room < LEAST_RESULTS;
  const upperHeight = scrolls ? SCROLLING_RESULTS : room;
  return {
    width: Math.min(page.width, WIDEST),
    keyHeight,
    upperHeight,
    isTight: upperHeight < 2.5 * TARGET,
    scrolls,
  };
}
