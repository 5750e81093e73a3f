import { clamp, type Box } from "@/ui/fit";
import { COLUMN_WIDTH, space, TAB_BAR_HEIGHT, TARGET } from "@/ui/theme";

export interface DialLayout {
  /** The numpad has a pane of its own, beside everything else. */
  hasTwoPanes: boolean;
  /** Of the results, the code display and the call button. */
  width: number;
  key: Box;
  /** The room above the code display, for results and notices. */
  resultsHeight: number;
  codeHeight: number;
  call: Box;
  /** Above and below the call button. */
  callMargin: number;
  /** Too little room for a notice and a row at once. */
  isTight: boolean;
  /** The system's text size, or more on a tablet. */
  textScale: number;
}

/** Between two panes, and part of neither, so that a miss on a key is no call. */
export const PANE_GAP = space.xl;

const LEAST = { key: 64, call: 64, margin: space.xs, code: 36, results: TARGET };
const LOWEST_STACK = 4 * LEAST.key + LEAST.call + 2 * LEAST.margin + LEAST.code + LEAST.results;
const TIGHT_BELOW = 112;
// The results come first: a row and a notice before the call button grows, five rows before the keys do.
const RESULTS_BEFORE_CALL = 144;
const RESULTS_BEFORE_KEYS = 360;
const TABLET_SIDE = 600;

const PHONE = { textScale: 0, call: LEAST.call, code: TARGET, key: 80 };
const TABLET = { textScale: 1.4, call: 88, code: 64, key: 112 };

/** The call button and the code display in `height`, which they share with the results. */
function layOutControls(height: number, wantedCall: number, wantedCode: number) {
  const spare = height - LEAST.call - LEAST.results - LEAST.code;
  const callMargin = clamp(Math.floor(spare / 2), LEAST.margin, space.sm);
  const codeHeight = clamp(LEAST.code + spare - 2 * callMargin, LEAST.code, wantedCode);
  const room = height - codeHeight - 2 * callMargin;
  const callHeight = Math.floor(clamp(room - RESULTS_BEFORE_CALL, LEAST.call, wantedCall));
  return { callMargin, codeHeight, callHeight, resultsHeight: room - callHeight };
}

/**
 * Laid out from the bottom, and from the window and the text size alone, so that no change of state
 * moves a key. `window` leaves out the system bars.
 */
export function layOutDial(window: Box, systemScale: number): DialLayout {
  const height = window.height - TAB_BAR_HEIGHT;
  const device = Math.min(window.width, window.height) >= TABLET_SIDE ? TABLET : PHONE;
  const textScale = Math.max(systemScale, device.textScale);
  const hasTwoPanes = height < LOWEST_STACK || window.width > window.height;

  const wantedCall = device.call + 24 * clamp(systemScale - 1, 0, 1);
  const shared = hasTwoPanes ? height : height - 4 * LEAST.key;
  const { callHeight, ...controls } = layOutControls(shared, wantedCall, device.code);

  let key: Box;
  let { resultsHeight } = controls;
  let width = Math.min(window.width, COLUMN_WIDTH);
  if (hasTwoPanes) {
    key = {
      width: clamp(Math.floor(window.width / 7), LEAST.key, 168),
      height: clamp(Math.floor(height / 4), LEAST.key, 144),
    };
    width = Math.min(window.width - 3 * key.width - PANE_GAP, COLUMN_WIDTH);
  } else {
    const growth = Math.floor((resultsHeight - RESULTS_BEFORE_KEYS) / 4);
    const third = Math.floor((width - 2 * space.md) / 3);
    key = {
      // Centred on whole pixels: a browser loses a touch on an edge that splits one.
      width: third + ((third + width) % 2),
      height: clamp(LEAST.key + growth, LEAST.key, device.key),
    };
    resultsHeight -= 4 * (key.height - LEAST.key);
  }

  const callInset = clamp(Math.floor((width - 256) / 8), space.xs, space.lg);
  const call = { width: width - 2 * callInset, height: callHeight };
  const isTight = resultsHeight < TIGHT_BELOW;
  return { ...controls, hasTwoPanes, width, key, resultsHeight, call, isTight, textScale };
}
