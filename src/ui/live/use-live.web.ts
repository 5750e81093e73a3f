import { useLayoutEffect, type RefObject } from "react";
import type { Live, Look } from "./look";
import type { LiveProps } from "./use-live";

type Value = string | number | boolean | undefined;

const ATTRIBUTES: Record<string, string> = {
  testID: "data-testid",
  label: "aria-label",
  isDisabled: "aria-disabled",
  isConcealed: "aria-hidden",
};

function styleFor(key: string, value: Value): object | null {
  if (key === "isGone") return { display: value ? "none" : "" };
  if (key === "isConcealed") {
    // Unlike `visibility`, none of these is inherited, so nothing inside is restyled.
    return value
      ? { contentVisibility: "hidden", opacity: 0, zIndex: -1 }
      : { contentVisibility: "", opacity: "", zIndex: "" };
  }
  if (key === "lines") return { webkitLineClamp: value ?? "" };
  if (key in ATTRIBUTES) return null;
  return { [key]: typeof value === "number" ? `${value}px` : (value ?? "") };
}

function write(element: HTMLElement, key: string, value: Value): void {
  if (key === "text") {
    const text = String(value ?? "");
    if (element.firstChild instanceof Text) element.firstChild.data = text;
    else element.prepend(text);
    return;
  }
  const attribute = ATTRIBUTES[key];
  if (attribute && value) element.setAttribute(attribute, String(value));
  else if (attribute) element.removeAttribute(attribute);
  Object.assign(element.style, styleFor(key, value));
}

const drawnLooks = new WeakMap<HTMLElement, Map<string, Value>>();

function draw(element: HTMLElement, look: Look): void {
  const before = drawnLooks.get(element);
  const now = new Map<string, Value>(Object.entries(look));
  drawnLooks.set(element, now);
  before?.forEach((_, key) => now.has(key) || write(element, key, undefined));
  now.forEach((value, key) => value === before?.get(key) || write(element, key, value));
}

/**
 * Writes the look straight to the element, as Reanimated does with its styles. Going through React
 * and react-native-web would double the time of a keystroke.
 */
export function useLive(live: Live, host: RefObject<unknown>): LiveProps {
  useLayoutEffect(() => {
    function redraw(): void {
      if (host.current instanceof HTMLElement) draw(host.current, live.get());
    }
    redraw();
    return live.subscribe(redraw);
  }, [live, host]);
  return {};
}
