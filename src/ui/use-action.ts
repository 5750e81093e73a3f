import { useCallback, useRef, useState } from "react";

interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is still going. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  /** Why the latest run failed, or null. */
  error: Error | null;
  /** For when the failure has stopped being true. It keeps its identity between renders. */
  clearError: () => void;
}

/** The pending and failed states of something the user started, to be shown in place. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => unknown,
): Action<Args> {
  const [isPending, setPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const isRunning = useRef(false);
  const clearError = useCallback(() => setError(null), []);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setPending(true);
    clearError();
    try {
      await perform(...args);
    } catch (thrown) {
      setError(thrown instanceof Error ? thrown : new Error(String(thrown)));
    }
    setPending(false);
    isRunning.current = false;
  }

  return { run, isPending, error, clearError };
}
