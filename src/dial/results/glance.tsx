import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { openEntry } from "@/entries/open-entry";
import type { Note, SpeedDial } from "@/model/records";
import { clamp, SMALLEST_TEXT, snugLine } from "@/ui/fit";
import { Text } from "@/ui/text";

import { FingerTarget, whenTapped } from "@/ui/touch/finger-target";
import { fitNote } from "./fit-notes";
import type { RowMetrics } from "./metrics";
import { NoteLines } from "./note-preview";

interface GlanceProps {
  entry: SpeedDial;
  caption?: string;
  note: Note;
  height: number;
  metrics: RowMetrics;
}

/** A card where there is room for one row: whose note it is on a small line, and the note. */
export function Glance({ entry, caption, note, height, metrics }: GlanceProps) {
  const { t } = useTranslation();
  const { padding, textSize } = metrics;
  const smallSize = clamp(Math.floor(height / 3.6), SMALLEST_TEXT, metrics.smallSize);
  const room = { width: metrics.width - 2 * padding, height: height - snugLine(smallSize) };
  return (
    <FingerTarget
      kind="row"
      testID="dial-notes"
      subject={entry.id}
      accessibilityHint={t("dial.opensEntry")}
      style={[styles.glance, { height, paddingHorizontal: padding }]}
      {...whenTapped(() => openEntry(entry.id))}
    >
      <Text digits size={smallSize} tone="muted" numberOfLines={1} style={styles.who}>
        {`${entry.code} ${entry.name}`}
        {caption !== undefined && ` · ${caption}`}
      </Text>
      <NoteLines {...fitNote(note, room, textSize)} />
    </FingerTarget>
  );
}

const styles = StyleSheet.create({
  glance: { justifyContent: "center" },
  who: { textAlign: "left" },
});
