import { createContext, useCallback, useEffect, useRef, useState, type RefObject } from "react";
import type { FlatList, View } from "react-native";
import { space } from "@/ui/theme";

/**
 * Scrolls just far enough to show all of a view. Of one that is too tall, it shows the part at
 * `share` of its height.
 */
type Reveal = (view: RefObject<View | null>, share?: number) => void;

export const RevealContext = createContext<Reveal>(() => {});

/** The height of the list of notes, which is what the keyboard leaves of it. */
export const RoomContext = createContext(Infinity);

// A keyboard resizes the list in every frame of its slide, and only the last size matters.
const SETTLE_MS = 60;

function distanceToShow(box: DOMRect, frame: DOMRect, share: number): number {
  const toTop = box.top - frame.top;
  const toBottom = box.bottom + space.sm - frame.bottom;
  if (toBottom <= toTop) return Math.min(toTop, Math.max(toBottom, 0));
  const toCentre = toTop + box.height * share - frame.height / 2;
  return Math.min(toBottom, Math.max(toTop, toCentre));
}

/** `frame` is the view around `list`, and `contentTop` the first view that scrolls inside it. */
export function useViewport<Item>() {
  const frame = useRef<View>(null);
  const list = useRef<FlatList<Item>>(null);
  const contentTop = useRef<View>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [room, setRoom] = useState(Infinity);
  useEffect(() => () => clearTimeout(timer.current), []);

  const reveal = useCallback<Reveal>((view, share = 0) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      if (!view.current || !frame.current || !contentTop.current) return;
      const shown = frame.current.getBoundingClientRect();
      const distance = distanceToShow(view.current.getBoundingClientRect(), shown, share);
      // Measured along with the rest, since scroll events arrive late.
      const offset = shown.top - contentTop.current.getBoundingClientRect().top + distance;
      if (distance !== 0) list.current?.scrollToOffset({ offset, animated: false });
    }, SETTLE_MS);
  }, []);

  return { frame, list, contentTop, room, setRoom, reveal };
}
