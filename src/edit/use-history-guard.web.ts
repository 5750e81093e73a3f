import { useEffect } from "react";

/** The browser's Back button would pass the router's question by, so it is sent through it. */
export function useHistoryGuard(isOn: boolean, onBack: () => void): void {
  useEffect(() => {
    function hold(event: NavigateEvent): void {
      if (!isOn || event.navigationType !== "traverse" || !event.cancelable) return;
      event.preventDefault();
      onBack();
    }
    // Older browsers have no Navigation API.
    window.navigation?.addEventListener("navigate", hold);
    return () => window.navigation?.removeEventListener("navigate", hold);
  }, [isOn, onBack]);
}
