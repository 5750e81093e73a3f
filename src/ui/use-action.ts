import { useRef, useState } from "react";

interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is still going. */
  run(...args: Args): Promise<void>;
  isPending: boolean;
  hasFailed: boolean;
}

/** The pending and failed states of something the user started, to be shown in place. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => unknown,
): Action<Args> {
  const [status, setStatus] = useState<"idle" | "pending" | "failed">("idle");
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus("pending");
    try {
      await perform(...args);
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
    isRunning.current = false;
  }

  return { run, isPending: status === "pending", hasFailed: status === "failed" };
}
