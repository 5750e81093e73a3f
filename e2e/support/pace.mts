function rememberTaps() {
  addEventListener(
    "pointerup",
    ({ clientX: x, clientY: y, target }) =>
      (window.lastTap = {
        x,
        y,
        at: performance.now(),
        isKey: target.dataset.testid?.startsWith("key-"),
      }),
    true,
  );
}

function timeToWait(element) {
  const tap = window.lastTap;
  if (!tap || tap.isKey) return 0;
  const { x, y, width, height } = element.getBoundingClientRect();
  const isNear = Math.hypot(x + width / 2 - tap.x, y + height / 2 - tap.y) < 80;
  return isNear ? tap.at + 720 - performance.now() : 0;
}

const paced = new WeakSet();

/**
 * A locator's click stands for a deliberate tap, so it waits out the guard against second taps, as
 * a person who reads the screen does. `page.mouse` and `app.touch` never wait.
 */
export async function paceClicks(page) {
  await page.addInitScript(rememberTaps);
  const locators = Object.getPrototypeOf(page.locator("body"));
  if (paced.has(locators)) return;
  paced.add(locators);
  for (const name of ["click", "dblclick", "tap"]) {
    const act = locators[name];
    locators[name] = async function afterGuard(options) {
      const wait = await this.evaluate(timeToWait);
      if (wait > 0) await this.page().waitForTimeout(wait);
      return act.call(this, options);
    };
  }
}
