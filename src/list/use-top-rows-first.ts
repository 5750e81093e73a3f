import { useDeferredValue } from "react";
import type { Results } from "./use-found-entries";

/**
 * Says which results a row is drawn from. Typing scrolls to the top, so a letter redraws the rows
 * in view at once, and those below the screen keep the last query's results until React has time.
 */
export function useTopRowsFirst(results: Results, rowsInView: number): (row: number) => Results {
  const earlier = useDeferredValue(results);
  const isTyping = earlier.query !== results.query && results.query !== "";
  return (row) =>
    isTyping && row >= rowsInView && row < earlier.entries.length ? earlier : results;
}
