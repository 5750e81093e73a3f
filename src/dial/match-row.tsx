import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useNotes } from "@/store/app-store";
import { useTextScale } from "@/ui/appearance";
import { Icon } from "@/ui/icon";
import { MarkedText } from "@/ui/marked-text";
import { Text } from "@/ui/text";
import { space, typeSize } from "@/ui/theme";
import { Touchable } from "@/ui/touchable";
import { useSteadyTap } from "@/ui/use-steady-tap";
import { callFromDial } from "./dial-store";
import type { MatchResult } from "./matching";
import { linesUnderName, type RowRoom } from "./row-lines";

const DIGIT_EMS = 0.66;

interface MatchRowProps {
  match: MatchResult;
  matches: MatchResult[];
  typed: string;
  room: RowRoom;
}

export function MatchRow({ match, matches, typed, room }: MatchRowProps) {
  const { t } = useTranslation();
  const { entry } = match;
  const tap = useSteadyTap(entry, callFromDial);
  const newestNote = useNotes(entry.id)[0]?.text;
  const lines = linesUnderName({ match, matches, newestNote, room });

  const start = entry.code.indexOf(typed);
  const marks = start < 0 ? [] : [{ start, end: start + typed.length }];
  const longestCode = Math.max(...matches.map((other) => other.entry.code.length));
  const codeWidth = longestCode * DIGIT_EMS * typeSize.body * useTextScale();

  return (
    <Touchable
      testID={`match-${entry.code}`}
      aria-label={[t("dial.rowLabel", { name: entry.name, code: entry.code }), ...lines].join(", ")}
      style={[styles.row, room === "all" && styles.roomy]}
      {...tap}
    >
      <MarkedText
        digits
        tone="muted"
        text={entry.code}
        marks={marks}
        style={[styles.code, { minWidth: codeWidth }]}
      />
      <View style={styles.words}>
        <Text numberOfLines={1} style={styles.line}>
          {entry.name}
        </Text>
        {lines.map((line, position) => (
          <Text key={position} numberOfLines={1} size="caption" tone="muted" style={styles.line}>
            {line}
          </Text>
        ))}
      </View>
      <Icon name="call" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    userSelect: "none",
  },
  roomy: { minHeight: 58 },
  code: { flexShrink: 0 },
  words: { flex: 1 },
  line: { textAlign: "left" },
});
