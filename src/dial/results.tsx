import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useLastCalledId } from "@/calling/calls";
import { useDirectory, useEntry } from "@/store/app-store";
import { CapTextScale, useTextScale } from "@/ui/appearance";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { useDial } from "./dial-store";
import { EmptyDial } from "./empty-dial";
import { LastCall } from "./last-call";
import type { DialLayout } from "./layout";
import { MatchRow } from "./match-row";
import type { RowRoom } from "./row-lines";

function roomIn(height: number): RowRoom {
  if (height >= 280) return "all";
  return height >= 100 ? "top" : "none";
}

interface ResultsProps {
  layout: DialLayout;
}

export function Results({ layout }: ResultsProps) {
  const { t } = useTranslation();
  const { code, matches } = useDial();
  const isEmpty = useDirectory((directory) => directory.entries.size === 0);
  const lastCalled = useEntry(useLastCalledId());
  const room = roomIn(layout.upperHeight / useTextScale());

  if (code === "") {
    if (isEmpty) return <EmptyDial height={layout.upperHeight} />;
    if (!lastCalled) return null;
    return (
      <CapTextScale at={layout.isTight ? 1.15 : Infinity}>
        <LastCall entry={lastCalled} notesFirst={room !== "all"} />
      </CapTextScale>
    );
  }
  if (matches.length === 0) {
    return (
      <Text tone="muted" style={styles.none}>
        {t("dial.noMatch", { code })}
      </Text>
    );
  }
  // Keyed by place, so a row under a finger knows when its entry changes.
  return matches.map((match) => (
    <MatchRow key={match.rank} match={match} matches={matches} typed={code} room={room} />
  ));
}

const styles = StyleSheet.create({
  none: { marginVertical: "auto", paddingHorizontal: space.lg, textAlign: "center" },
});
