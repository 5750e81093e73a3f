import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isEmergencyCode } from "@/calling/emergency";
import { useDial } from "@/dial/input/dial-store";
import { useNotes } from "@/store/app-store";
import { themedStyles } from "@/ui/appearance";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { arrange } from "./arrange";
import { EmergencyButton } from "./emergency-button";
import { Glance } from "./glance";
import { MatchRow } from "./match-row";
import { MatchScroller } from "./match-scroller";
import type { RowMetrics } from "./metrics";
import { NotePreview } from "./note-preview";
import { Notices, noticesFor } from "./notices";
import { detailOf } from "./row-detail";
import { rowStyles } from "./row-styles";

const EMPTY_ROW = {
  entry: undefined,
  detail: "",
  typed: "",
  longestCode: 0,
  isHead: false,
  top: 0,
};

interface MatchesProps {
  metrics: RowMetrics;
  height: number;
}

/** What a typed code finds. Its parts stay mounted from one code to the next. */
export const Matches = memo(function Matches({ metrics, height }: MatchesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dial = useDial((state) => state);
  const { code, matches } = dial;
  const entries = matches.map((match) => match.entry);
  const exact = matches[0]?.kind === "exact" ? entries[0] : undefined;
  const notes = useNotes(exact?.id ?? "");
  const isEmergency = isEmergencyCode(code);
  const offered = noticesFor(t, dial, isEmergency);

  const contents = {
    hasEmergency: isEmergency && !exact,
    noticeLabels: offered.flatMap((notice) => notice?.label ?? []),
    rowCount: entries.length,
    exactNotes: exact ? notes : null,
  };
  const plan = arrange(contents, height, metrics);
  const longestCode = Math.max(...entries.map((entry) => entry.code.length));

  function renderRow(rank: number) {
    const isHead = rank === 0 && plan.topMatch === "card";
    const entry = rank === 0 && plan.topMatch === "glance" ? undefined : entries[rank];
    if (!entry) return <MatchRow key={rank} {...EMPTY_ROW} metrics={metrics} />;
    return (
      <MatchRow
        key={rank}
        entry={entry}
        detail={isHead ? entry.phone : detailOf(entry, entries)}
        typed={entry.code.includes(code) ? code : ""}
        longestCode={longestCode}
        isHead={isHead}
        top={plan.rowTops[rank] ?? 0}
        metrics={metrics}
      />
    );
  }

  const notices = <Notices notices={offered} box={plan.notice} textSize={metrics.noticeSize} />;
  return (
    <>
      <MatchScroller code={code} plan={plan} metrics={metrics}>
        {contents.hasEmergency && (
          <EmergencyButton number={code} height={plan.emergencyHeight} metrics={metrics} />
        )}
        {plan.noticesLead && notices}
        {plan.topMatch === "glance" && exact && notes[0] && (
          <Glance entry={exact} note={notes[0]} height={plan.headHeight} metrics={metrics} />
        )}
        <View
          collapsable={false}
          style={plan.topMatch === "card" && [rowStyles(metrics).card, styles.card]}
        >
          {renderRow(0)}
          <NotePreview entry={exact} notes={plan.notes} metrics={metrics} />
        </View>
        {[1, 2, 3, 4].map(renderRow)}
        {code !== "" && entries.length === 0 && !isEmergency && (
          <Text
            size={Math.min(metrics.textSize, metrics.noticeSize)}
            tone="muted"
            style={styles.none}
          >
            {t("dial.noMatch", { code })}
          </Text>
        )}
      </MatchScroller>
      {!plan.noticesLead && notices}
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderColor: colors.accent },
  none: { marginVertical: "auto", padding: space.sm, textAlign: "center" },
}));
