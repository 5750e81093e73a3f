import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Note } from "@/model/records";
import { appStore } from "@/store/app-store";
import { deleteNote, editNote } from "@/store/plans";
import { themedStyles } from "@/ui/appearance";
import { IconButton } from "@/ui/button";
import { ConfirmSheet } from "@/ui/confirm-sheet";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { setDraft, useDraft } from "./drafts";
import { NoteDate } from "./note-date";
import { NoteEditor } from "./note-editor";

interface NoteRowProps {
  note: Note;
}

export const NoteRow = memo(function NoteRow({ note }: NoteRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEditing = useDraft(note.id) !== undefined;
  // A draft that comes back into view must not take the keyboard by itself.
  const [wasOpenedHere, setOpenedHere] = useState(false);
  const [isDeleting, setDeleting] = useState(false);

  function startEditing(): void {
    setOpenedHere(true);
    setDraft(note.id, note.text);
  }

  if (isEditing) {
    return (
      <View testID="note" style={[styles.row, styles.editing]}>
        <NoteEditor
          draftId={note.id}
          field={{ testID: "note-edit-field", label: t("notes.edit"), autoFocus: wasOpenedHere }}
          submit={{ testID: "save-note", label: t("common.save") }}
          plan={(text) => editNote(note, text)}
          onCancel={() => setDraft(note.id, undefined)}
        />
      </View>
    );
  }

  return (
    <View testID="note" style={styles.row}>
      <Text selectable testID="note-text">
        {note.text}
      </Text>
      <View style={styles.footer}>
        <NoteDate note={note} style={styles.date} />
        <IconButton icon="edit" label={t("notes.edit")} onPress={startEditing} />
        <IconButton icon="delete" label={t("notes.delete")} onPress={() => setDeleting(true)} />
      </View>
      {isDeleting && (
        <ConfirmSheet
          title={t("notes.deleteTitle")}
          body={note.text}
          confirmLabel={t("common.delete")}
          onConfirm={() => appStore.write(deleteNote(note))}
          onClose={() => setDeleting(false)}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    marginHorizontal: space.lg,
    paddingTop: space.lg,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  editing: { paddingBottom: space.lg },
  footer: { flexDirection: "row", alignItems: "center", marginEnd: -space.md },
  date: { flex: 1, paddingVertical: space.sm },
}));
