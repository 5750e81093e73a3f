import type { ReactNode } from "react";
import { useAnnounce } from "./message";

interface SpokenProps {
  /** The screen's name, where no title is drawn. */
  title: string;
  text: string;
}

/** Draws nothing, and has a screen reader say `text` whenever it changes. */
export function Spoken({ text }: SpokenProps): ReactNode {
  useAnnounce(text);
  return null;
}
