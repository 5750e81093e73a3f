import { useStore } from "zustand";
import { useColors } from "@/ui/appearance";
import { LiveView } from "@/ui/live/live";
import { follow } from "@/ui/live/look";
import { Glance } from "./glance";
import { MatchRow } from "./match-row";
import type { RowMetrics } from "./metrics";
import { NotePreview } from "./note-preview";
import { CARD_CORNERS, cardEdges } from "./row-styles";
import type { Answers } from "./use-answers";

export interface PartProps {
  answers: Answers;
  metrics: RowMetrics;
}

function ExactNotes({ answers, metrics }: PartProps) {
  const answer = useStore(answers.state, ({ settled }) => (settled.firstNote ? settled : null));
  if (!answer?.exact || !answer.firstNote) return null;
  const { exact, firstNote, plan } = answer;
  if (plan.topMatch === "card")
    return <NotePreview entry={exact} notes={plan.notes} metrics={metrics} />;
  return <Glance entry={exact} note={firstNote} height={plan.headHeight} metrics={metrics} />;
}

/** The first row, which for an exact match is a card with its notes. */
export function TopMatch({ answers, metrics }: PartProps) {
  const colors = useColors();
  const card = { ...cardEdges(metrics), backgroundColor: colors.card, borderColor: colors.accent };
  // The notes get their room at once and their words a frame later. Another's never show meanwhile.
  const notesRoom = follow(answers.state, ({ now, settled }) => ({
    height: now.plan.topMatch === "glance" ? now.plan.headHeight : now.plan.notes.height,
    isConcealed: now.exact !== settled.exact,
  }));
  return (
    <LiveView
      live={follow(answers.state, ({ now }) => (now.plan.topMatch === "card" ? card : {}))}
      style={CARD_CORNERS}
    >
      <MatchRow rank={0} answers={answers} metrics={metrics} />
      <LiveView live={notesRoom}>
        <ExactNotes answers={answers} metrics={metrics} />
      </LiveView>
    </LiveView>
  );
}
