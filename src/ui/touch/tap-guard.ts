export interface Point {
  x: number;
  y: number;
}

export interface Touch extends Point {
  at: number;
}

/** Where a control stands, and what it stands for. */
interface Stance extends Point {
  subject: unknown;
}

export interface Control {
  /** Controls share one while no sheet comes between them. */
  layer: unknown;
  /** Null while it is hidden, or its screen is not in front. */
  stance(): Stance | null;
}

interface Tap extends Touch {
  control: Control;
  scene: Map<Control, Stance | null>;
}

const GUARD_MS = 700;
const GUARD_DISTANCE = 40;
const STILL_DISTANCE = 1;
const SWIPE_DISTANCE = 32;

function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function isSwipe(from: Point, to: Point): boolean {
  return distance(from, to) > SWIPE_DISTANCE;
}

/** Keeps the second half of a double tap from whatever the first half brought under the finger. */
export function createTapGuard() {
  const controls = new Set<Control>();
  let tap: Tap | null = null;

  function register(control: Control): () => void {
    controls.add(control);
    return () => void controls.delete(control);
  }

  /** Remembers what could be touched, just before a tap on `control` changes it. */
  function noteTap(control: Control, touch: Touch): void {
    const scene: Tap["scene"] = new Map();
    for (const other of controls) {
      if (other.layer === control.layer) scene.set(other, other.stance());
    }
    tap = { ...touch, control, scene };
  }

  /** A touch that is late enough, or elsewhere, ends the guard. */
  function noteTouch(touch: Touch): void {
    if (tap && (touch.at - tap.at > GUARD_MS || distance(touch, tap) > GUARD_DISTANCE)) tap = null;
  }

  function admits(control: Control, touch: Touch): boolean {
    noteTouch(touch);
    if (!tap) return true;
    const before = tap.scene.get(control);
    const now = control.stance();
    if (!before || !now || before.subject !== now.subject) return false;
    return control === tap.control || distance(before, now) <= STILL_DISTANCE;
  }

  return { register, noteTap, noteTouch, admits };
}

export const tapGuard = createTapGuard();
