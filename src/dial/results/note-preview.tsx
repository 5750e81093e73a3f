import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDay } from "@/i18n/dates";
import type { SpeedDial } from "@/model/records";
import { keepDigitOrder } from "@/notes/digit-order";
import { themedStyles } from "@/ui/appearance";
import { snugLine, wrapText } from "@/ui/fit";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { moreWidth, NOTE_GAP, type FittedNote, type FittedNotes } from "./fit-notes";
import { smallSizeFor, type RowMetrics } from "./metrics";
import { NotesLink } from "./notes-link";
import { cardPadding } from "./row-styles";

/** A pinned note has its pin. Another has its day, if that costs none of its words. */
export function NoteLines({ note, text, size, lines, width }: FittedNote) {
  const { i18n } = useTranslation();
  const styles = useStyles();

  const day = note.isPinned ? null : formatDay(note.createdAt, i18n.language);
  const dated = day && ` · ${day}`.replaceAll(/(?<=\S) /g, "\u00a0");
  const showsDay = dated !== null && wrapText(text + dated, width / size).lines <= lines;
  return (
    <View style={styles.note}>
      {note.isPinned && (
        <View style={[styles.pin, { height: snugLine(size) }]}>
          <Icon isFixed name="pinned" tone="text" size={0.9 * size} />
        </View>
      )}
      <Text size={size} numberOfLines={lines} style={styles.words}>
        {keepDigitOrder(text)}
        {showsDay && (
          <Text size={smallSizeFor(size)} tone="muted">
            {dated}
          </Text>
        )}
      </Text>
    </View>
  );
}

interface NotePreviewProps {
  entry: SpeedDial;
  notes: FittedNotes;
  metrics: RowMetrics;
}

/** The lower part of a card. */
export function NotePreview({ entry, notes, metrics }: NotePreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shown, hiddenCount, height } = notes;
  if (shown.length === 0) return null;
  return (
    <NotesLink
      entryId={entry.id}
      style={[styles.preview, { height, paddingHorizontal: cardPadding(metrics) }]}
    >
      <View style={styles.notes}>
        {shown.map((fitted, position) => (
          <NoteLines key={position} {...fitted} />
        ))}
      </View>
      {hiddenCount > 0 && !metrics.isStacked && (
        <Text
          size={metrics.smallSize}
          tone="muted"
          style={[styles.more, { width: moreWidth(metrics) }]}
        >
          {`${t("dial.more", { total: hiddenCount })}\u00a0›`}
        </Text>
      )}
    </NotesLink>
  );
}

const useStyles = themedStyles((colors) => ({
  preview: {
    flexDirection: "row",
    alignItems: "center",
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  notes: { flex: 1, gap: NOTE_GAP },
  note: { flexDirection: "row", gap: space.xs },
  pin: { justifyContent: "center" },
  words: { flex: 1, textAlign: "left" },
  more: { textAlign: "right" },
}));
