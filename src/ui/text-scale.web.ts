import { useSyncExternalStore } from "react";

// react-native-web always reports a font scale of 1, so follow the browser's default font size.

function readScale(): number {
  return Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
}

function watchScale(onChange: () => void): () => void {
  const ruler = document.createElement("div");
  ruler.style.cssText = "position:fixed;top:0;width:1rem;visibility:hidden";
  document.body.append(ruler);
  const observer = new ResizeObserver(onChange);
  observer.observe(ruler);
  return () => {
    observer.disconnect();
    ruler.remove();
  };
}

export function useSystemTextScale(): number {
  return useSyncExternalStore(watchScale, readScale);
}
