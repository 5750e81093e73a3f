/** Runs in the page. React keeps an element's props on its node, and each render makes new ones. */
function propsOfNotes() {
  return [...document.querySelectorAll("[data-testid=note-text]")].map(
    (node) => Object.entries(node).find(([key]) => key.startsWith("__reactProps"))[1],
  );
}

/** How many of the notes on screen React rendered again during `act`. */
export async function countRedrawnNotes({ page }, act) {
  const before = await page.evaluateHandle(propsOfNotes);
  await act();
  const after = await page.evaluateHandle(propsOfNotes);
  return before.evaluate((old, now) => old.filter((props) => !now.includes(props)).length, after);
}
