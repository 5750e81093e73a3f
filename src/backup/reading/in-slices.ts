const SLICE_MS = 50;

/** Visits every item, and stops between slices of the work so that the screen can draw and answer. */
export async function visitInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item, at: number) => void,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  let at = 0;
  let sliceStart = Date.now();
  for (const item of items) {
    visit(item, at++);
    if (Date.now() - sliceStart < SLICE_MS) continue;
    onProgress?.(at / items.length);
    await new Promise((resume) => setTimeout(resume));
    sliceStart = Date.now();
  }
}
