import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatMoment } from "@/i18n/dates";
import type { Note } from "@/model/records";
import { keepDigitOrder } from "@/notes/digit-order";
import { appStore } from "@/store/app-store";
import { deleteNote, pinNote } from "@/store/plans";
import { IconButton } from "@/ui/button";
import { ConfirmSheet } from "@/ui/confirm-sheet";
import { FailureMessage } from "@/ui/failure-message";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { useAction } from "@/ui/use-action";

interface NoteFooterProps {
  note: Note;
  onEdit: () => void;
  onPinned: () => void;
}

/** A note's date, and what can be done with it. */
export function NoteFooter({ note, onEdit, onPinned }: NoteFooterProps) {
  const { t, i18n } = useTranslation();
  const [isDeleting, setDeleting] = useState(false);
  const date = formatMoment(note.createdAt, i18n.language);
  const pin = useAction(async () => {
    await appStore.write(pinNote(note, !note.isPinned));
    if (!note.isPinned) onPinned();
  });

  return (
    <>
      <View style={styles.footer}>
        {date !== null && (
          <Text size="caption" tone="muted" style={styles.date}>
            {note.updatedAt === note.createdAt ? date : t("notes.edited", { date })}
          </Text>
        )}
        <View style={styles.actions}>
          <IconButton
            testID="pin-note"
            icon={note.isPinned ? "pinned" : "pin"}
            label={t(note.isPinned ? "notes.unpin" : "notes.pin")}
            onPress={pin.run}
          />
          <IconButton icon="edit" label={t("notes.edit")} onPress={onEdit} />
          <IconButton icon="delete" label={t("notes.delete")} onPress={() => setDeleting(true)} />
        </View>
      </View>
      <FailureMessage error={pin.error}>{t("notes.pinFailed")}</FailureMessage>
      {isDeleting && (
        <ConfirmSheet
          title={t("notes.deleteTitle")}
          body={keepDigitOrder(note.text)}
          confirmLabel={t("common.delete")}
          failureText={t("common.deleteFailed")}
          onConfirm={() => appStore.write(deleteNote(note))}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", marginEnd: -space.md },
  date: { flexShrink: 1 },
  actions: { flexDirection: "row", marginStart: "auto" },
});
