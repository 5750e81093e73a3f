import { StyleSheet } from "react-native";
import type { Note, SpeedDial } from "@/model/records";
import { clamp, SMALLEST_TEXT, snugLine } from "@/ui/fit";
import { Text } from "@/ui/text";

import { fitNote } from "./fit-notes";
import type { RowMetrics } from "./metrics";
import { NotesLink } from "./notes-link";
import { NoteLines } from "./note-preview";

interface GlanceProps {
  entry: SpeedDial;
  caption?: string;
  note: Note | undefined;
  height: number;
  metrics: RowMetrics;
}

/** A card where there is room for one row: whose note it is on a small line, and the note. */
export function Glance({ entry, caption, note, height, metrics }: GlanceProps) {
  const { padding, textSize } = metrics;
  const smallSize = clamp(Math.floor(height / 3.6), SMALLEST_TEXT, metrics.smallSize);
  const room = { width: metrics.width - 2 * padding, height: height - snugLine(smallSize) };
  return (
    <NotesLink entryId={entry.id} style={[styles.glance, { height, paddingHorizontal: padding }]}>
      <Text digits size={smallSize} tone="muted" numberOfLines={1} style={styles.who}>
        {`${entry.code} ${entry.name}`}
        {caption !== undefined && ` · ${caption}`}
      </Text>
      {note && <NoteLines {...fitNote(note, room, textSize)} />}
    </NotesLink>
  );
}

const styles = StyleSheet.create({
  glance: { justifyContent: "center" },
  who: { textAlign: "left" },
});
