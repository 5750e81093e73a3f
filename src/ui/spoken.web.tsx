import type { ComponentProps, CSSProperties } from "react";
import type { Spoken as NativeSpoken } from "./spoken";

const UNSEEN: CSSProperties = {
  position: "absolute",
  width: 1,
  height: 1,
  overflow: "hidden",
  clipPath: "inset(50%)",
};

export function Spoken({ title, text }: ComponentProps<typeof NativeSpoken>) {
  return (
    <div style={UNSEEN}>
      <h1>{title}</h1>
      <output aria-live="polite" data-testid="spoken">
        {text}
      </output>
    </div>
  );
}
