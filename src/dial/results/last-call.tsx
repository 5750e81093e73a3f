import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { aimingAt } from "@/dial/input/dial-store";
import { openEntryToAddNote } from "@/entries/open-entry";
import type { SpeedDial } from "@/model/records";
import { useNotes } from "@/store/app-store";
import { themedStyles } from "@/ui/appearance";
import { Text } from "@/ui/text";
import { emWidth } from "@/ui/text-width";
import { space, TARGET } from "@/ui/theme";
import { FingerTarget, whenTapped } from "@/ui/touch/finger-target";
import { CARD_EDGE, fitsCard } from "./arrange";
import { chipWidth, CodeLabel } from "./code-label";
import { fitNotes } from "./fit-notes";
import { Glance } from "./glance";
import { NAME_EMS, type RowMetrics } from "./metrics";
import { NotePreview } from "./note-preview";
import { CARD_CORNERS, cardEdges, cardPadding, rowStyle } from "./row-styles";

interface LastCallProps {
  entry: SpeedDial;
  height: number;
  metrics: RowMetrics;
}

/** What the caller needs while the phone rings, and afterwards. A tap on the name types its code. */
export function LastCall({ entry, height, metrics }: LastCallProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const notes = useNotes(entry.id);
  const { code, name } = entry;
  const addSize = Math.min(metrics.noticeSize, metrics.textSize);

  const who = (
    <FingerTarget
      kind="row"
      testID="call-again"
      subject={entry.id}
      aria-label={t("dial.lastCallLabel", { name, code })}
      frameStyle={styles.who}
      style={[rowStyle(metrics), { paddingHorizontal: cardPadding(metrics) }]}
      {...aimingAt(() => ({ kind: "pick", code }))}
    >
      <CodeLabel
        entry={entry}
        caption={t("dial.lastCall")}
        longestCode={code.length}
        metrics={metrics}
      />
    </FingerTarget>
  );
  const addNote = (
    <FingerTarget
      kind="row"
      subject={entry.id}
      style={styles.add}
      {...whenTapped(() => openEntryToAddNote(entry.id))}
    >
      <Text size={addSize} weight="medium" tone="accent" style={styles.addLabel}>
        {t("dial.addNote")}
      </Text>
    </FingerTarget>
  );

  const fits = notes.length > 0 ? fitsCard(height, metrics) : height >= metrics.rowHeight;
  if (!fits) {
    return (
      <View testID="last-call" style={styles.low}>
        <Glance
          entry={entry}
          caption={t("dial.lastCall")}
          note={notes[0]}
          height={height}
          metrics={metrics}
        />
        {addNote}
      </View>
    );
  }

  const nameWidth = Math.min(emWidth(name), NAME_EMS) * metrics.textSize;
  const addWidth = emWidth(t("dial.addNote")) * addSize + 3 * space.md;
  const headWidth = 2 * metrics.padding + chipWidth(code.length, metrics) + nameWidth + addWidth;
  const isAddBeside = !metrics.isStacked && headWidth <= metrics.width;
  const room = height - metrics.rowHeight - 2 * CARD_EDGE;
  // A row of codes stays in view below the card.
  const spare = room - metrics.rowHeight - (isAddBeside ? 0 : TARGET);
  return (
    <View testID="last-call" style={[cardEdges(metrics), CARD_CORNERS, styles.card]}>
      <View style={styles.head}>
        {who}
        {isAddBeside && addNote}
      </View>
      <NotePreview
        entry={entry}
        notes={fitNotes(notes, { spare, most: room }, metrics)}
        metrics={metrics}
      />
      {!isAddBeside && addNote}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderColor: colors.hairline },
  low: { backgroundColor: colors.card },
  head: { flexDirection: "row" },
  who: { flex: 1 },
  add: { minHeight: TARGET, justifyContent: "center", paddingHorizontal: space.md },
  addLabel: { textAlign: "center" },
}));
