import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { openEntry, openEntryToAddNote } from "@/entries/open-entry";
import type { SpeedDial } from "@/model/records";
import { NoteDate } from "@/notes/note-date";
import { useNotes } from "@/store/app-store";
import { Button } from "@/ui/button";
import { Card, rowPadding } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { Touchable } from "@/ui/touchable";

const NOTES_SHOWN = 10;

interface LastCallProps {
  entry: SpeedDial;
  /** Where room is short, the notes get it. */
  notesFirst: boolean;
}

/** What the caller needs while the phone rings: the entry's notes, in large type. */
export function LastCall({ entry, notesFirst }: LastCallProps) {
  const { t } = useTranslation();
  const notes = useNotes(entry.id);
  const heading = (
    <Touchable
      aria-label={t("dial.lastCallLabel", { name: entry.name })}
      onPress={() => openEntry(entry.id)}
      style={styles.heading}
    >
      <View style={styles.who}>
        <Text size="caption" tone="muted">
          {t("dial.lastCall")}
        </Text>
        <Text numberOfLines={2}>{entry.name}</Text>
      </View>
      <Icon name="open" />
    </Touchable>
  );
  return (
    <Card testID="last-call" style={[styles.card, notesFirst && styles.snug]}>
      {!notesFirst && heading}
      {notes.slice(0, NOTES_SHOWN).map((note) => (
        <View key={note.id} style={[rowPadding, notesFirst && styles.snugRow]}>
          <Text selectable size="title">
            {note.text}
          </Text>
          <NoteDate note={note} />
        </View>
      ))}
      {notesFirst && heading}
      {notes.length > NOTES_SHOWN && (
        <Button
          variant="link"
          label={t("dial.allNotes", { total: notes.length })}
          onPress={() => openEntry(entry.id)}
        />
      )}
      <Button
        variant="link"
        icon="add"
        label={t("notes.add")}
        onPress={() => openEntryToAddNote(entry.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: space.lg },
  snug: { marginVertical: space.xs },
  snugRow: { paddingVertical: space.xs },
  heading: {
    ...rowPadding,
    paddingVertical: space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  who: { flex: 1 },
});
