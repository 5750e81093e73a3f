import { aimingAt } from "@/dial/input/dial-store";
import { follow, GONE, type Look } from "@/ui/live/look";
import { FingerTarget } from "@/ui/touch/finger-target";
import type { Answer, Row } from "./answer";
import type { RowMetrics } from "./metrics";
import { RowFace } from "./row-face";
import { cardPadding, rowStyle } from "./row-styles";
import type { Answers } from "./use-answers";

interface MatchRowProps {
  rank: number;
  answers: Answers;
  metrics: RowMetrics;
}

/** One of the five places for a match. It stays mounted, and is gone while it has no entry. */
export function MatchRow({ rank, answers, metrics }: MatchRowProps) {
  function ofRow(select: (row: Row, answer: Answer) => Look, withoutRow: Look = {}) {
    return follow(answers.state, ({ now }) => {
      const row = now.rows[rank];
      return row ? select(row, now) : withoutRow;
    });
  }

  const listener = aimingAt(({ at }) => {
    const drawn = answers.drawnAt(at);
    const callee = drawn?.rows[rank]?.entry;
    // If the row has moved since, the finger was on something else.
    const isInPlace = drawn?.plan.rowTops[rank] === answers.state.getState().now.plan.rowTops[rank];
    return callee && isInPlace ? { kind: "call", callee } : null;
  });
  const face = ofRow(
    ({ entry, label, isHead }) => ({
      testID: `match-${entry.code}`,
      label,
      paddingInline: isHead ? cardPadding(metrics) : metrics.padding,
    }),
    GONE,
  );

  return (
    <FingerTarget kind="row" live={face} style={rowStyle(metrics)} {...listener}>
      <RowFace ofRow={ofRow} metrics={metrics} />
    </FingerTarget>
  );
}
