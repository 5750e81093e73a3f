import { memo } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { LiveText } from "@/ui/live/live";
import { follow, GONE } from "@/ui/live/look";
import { space } from "@/ui/theme";
import type { Setting } from "./answer";
import { EmergencyButton } from "./emergency-button";
import { MatchRow } from "./match-row";
import { MatchScroller } from "./match-scroller";
import { Notices } from "./notices";
import { TopMatch, type PartProps } from "./top-match";
import { useAnswers } from "./use-answers";

function Emergency({ answers, metrics }: PartProps) {
  const answer = useStore(answers.state, ({ now }) => (now.plan.emergencyHeight > 0 ? now : null));
  return (
    answer && (
      <EmergencyButton
        number={answer.code}
        height={answer.plan.emergencyHeight}
        metrics={metrics}
      />
    )
  );
}

/** What a typed code finds. Its parts stay mounted, and a keystroke changes only their looks. */
export const Matches = memo(function Matches(setting: Setting) {
  const { metrics } = setting;
  const answers = useAnswers(setting);
  const noticesLead = useStore(answers.state, ({ now }) => now.plan.noticesLead);
  const parts = { answers, metrics };
  return (
    <>
      <MatchScroller {...parts}>
        <Emergency {...parts} />
        {noticesLead && <Notices answers={answers} />}
        <TopMatch {...parts} />
        {[1, 2, 3, 4].map((rank) => (
          <MatchRow key={rank} rank={rank} {...parts} />
        ))}
        <LiveText
          live={follow(answers.state, ({ now }) => (now.noMatch ? { text: now.noMatch } : GONE))}
          size={Math.min(metrics.textSize, metrics.noticeSize)}
          tone="muted"
          style={styles.none}
        />
      </MatchScroller>
      {!noticesLead && <Notices answers={answers} />}
    </>
  );
});

const styles = StyleSheet.create({
  none: { marginVertical: "auto", padding: space.sm, textAlign: "center" },
});
