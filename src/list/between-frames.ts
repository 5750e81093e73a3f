const FRAME = 16;

/**
 * Repeats a short step until it returns false, half a frame at a time, once what is being drawn
 * now is on screen. Gives a function that stops it.
 */
export function betweenFrames(step: () => boolean): () => void {
  let timer = setTimeout(function work() {
    const end = performance.now() + FRAME / 2;
    do if (!step()) return;
    while (performance.now() < end);
    timer = setTimeout(work);
  }, FRAME);
  return () => clearTimeout(timer);
}
