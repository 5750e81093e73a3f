/** Runs `task` once the frame that is being prepared has been drawn. Returns the way to cancel it. */
export function afterFrame(task: () => void): () => void {
  let request = requestAnimationFrame(() => (request = requestAnimationFrame(task)));
  return () => cancelAnimationFrame(request);
}
