import fc from "fast-check";
import { expect, test } from "vitest";
import { entryWith, noteOn } from "@/model/records.testkit";
import { emWidth } from "@/ui/text-width";
import { layOutDial, PANE_GAP } from "./layout";
import { fitCallFace } from "./pad/call-face";
import { arrange } from "./results/arrange";
import { measureRows } from "./results/metrics";

const TABS = 48;

// Half of the sizes are small, where the room runs out.
function side(least, small, most) {
  return fc.oneof(fc.integer({ min: least, max: small }), fc.integer({ min: least, max: most }));
}

function inAnyWindow(check) {
  const window = fc.record({ width: side(320, 480, 1280), height: side(330, 600, 1208) });
  const scale = fc.integer({ min: 85, max: 350 }).map((percent) => percent / 100);
  fc.assert(
    fc.property(window, scale, (size, textScale) =>
      check(layOutDial(size, textScale), size, textScale),
    ),
    { numRuns: 3000 },
  );
}

test("keys of 64 dp, the code, the call button and a result fill any window, and stay inside it", () => {
  inAnyWindow(({ key, call, hasTwoPanes, ...layout }, window) => {
    expect(Math.min(key.width, key.height, call.height)).toBeGreaterThanOrEqual(64);
    expect(layout.resultsHeight).toBeGreaterThanOrEqual(48);
    const column = layout.resultsHeight + layout.codeHeight + call.height + 2 * layout.callMargin;
    expect(column + (hasTwoPanes ? 0 : 4 * key.height) + TABS).toBe(window.height);
    expect(4 * key.height + TABS).toBeLessThanOrEqual(window.height);
    const beside = hasTwoPanes ? layout.width + PANE_GAP : 0;
    expect(3 * key.width + beside).toBeLessThanOrEqual(window.width);
    expect(hasTwoPanes).toBe(window.width > window.height || window.height < 460);
  });
});

test("the emergency button, the top match or a notice is whole in view", () => {
  const plain = { hasEmergency: false, noticeLabels: [], rowCount: 5, exactNotes: null };
  const noticeLabels = ["Did you mean 3, Leila?", "Create speed dial for code 123456"];
  inAnyWindow((layout) => {
    const metrics = measureRows(layout);
    function arranged(contents) {
      return arrange({ ...plain, ...contents }, metrics.height, metrics);
    }
    const emergency = arranged({ hasEmergency: true, noticeLabels });
    expect(emergency.emergencyHeight).toBeGreaterThanOrEqual(48);
    expect(emergency.emergencyHeight).toBeLessThanOrEqual(emergency.viewHeight);

    const exact = arranged({ exactNotes: [noteOn(entryWith("1"), "Gate code 4821")] });
    const exactEnd = exact.rowTops[0] + metrics.rowHeight + exact.notes.height;
    expect(exactEnd).toBeLessThanOrEqual(exact.viewHeight);

    const closest = arranged({ noticeLabels });
    const first = closest.noticesLead ? closest.notice.height : metrics.rowHeight;
    expect(first).toBeLessThanOrEqual(closest.viewHeight);
  });
});

test("a row has room for fourteen characters of a name", () => {
  inAnyWindow((layout) => {
    const { width, padding, nameLines, textSize } = measureRows(layout);
    expect(emWidth("Margaret Okafo…") * textSize).toBeLessThanOrEqual(
      (width - 2 * padding) * nameLines,
    );
  });
});

test("the name on the button is never smaller at a larger text size", () => {
  inAnyWindow((layout, window, scale) => {
    for (const name of ["Ana", "Margaret Okafor-Reyes (home)"]) {
      const [before, after] = [layout, layOutDial(window, scale + 0.2)].map(
        ({ call, textScale }) => fitCallFace(name, call, textScale).size,
      );
      expect(after).toBeGreaterThanOrEqual(before);
    }
  });
});

test.each([
  "Margaret Okafor-Reyes (mobile)",
  "Dr. Christopher Wojciechowski",
  "Maria Fernanda Gonçalves Lima",
  "Elm Street Pharmacy and Clinic",
  "Mohammed Abdelrahman Al-Masri",
])("%s is whole on the smallest phone's button at 24 px or more", (name) => {
  for (const scale of [2, 3.5]) {
    const { call } = layOutDial({ width: 320, height: 496 }, scale);
    expect(fitCallFace(name, call, scale).size).toBeGreaterThanOrEqual(24);
  }
});
