import { useLayoutEffect, useRef } from "react";
import type { SpeedDial } from "@/model/records";

interface Drawing {
  entry: SpeedDial | undefined;
  top: number;
  since: number;
}

const REMEMBERED = 6;

/**
 * Gives the entry that a row showed at a moment. A slow phone gets to a touch after it has redrawn
 * the row for the digits before it. If the row has moved since, nobody can be named.
 */
export function useDrawnEntry(entry: SpeedDial | undefined, top: number) {
  const drawings = useRef<Drawing[]>([]);
  useLayoutEffect(() => {
    const drawing = { entry, top, since: performance.now() };
    drawings.current = [drawing, ...drawings.current.slice(0, REMEMBERED)];
  }, [entry, top]);

  return function entryAt(moment: number): SpeedDial | undefined {
    const drawing = drawings.current.find(({ since }) => since <= moment);
    return drawing?.top === top ? drawing.entry : undefined;
  };
}
