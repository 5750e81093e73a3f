import { useState } from "react";

// A screen reader speaks every step.
const STEP = 10;

interface Progress {
  /** Null until the work has reported some. */
  percent: number | null;
  follow: <Result>(
    work: (report: (fraction: number) => void) => Promise<Result>,
  ) => Promise<Result>;
}

export function useProgress(): Progress {
  const [percent, setPercent] = useState<number | null>(null);

  function report(fraction: number): void {
    setPercent(Math.floor((fraction * 100) / STEP) * STEP);
  }

  return { percent, follow: (work) => work(report).finally(() => setPercent(null)) };
}
