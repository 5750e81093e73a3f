import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Note } from "@/model/records";
import { DraftLabel } from "@/notes/draft-mark";
import { drafts } from "@/notes/draft/use-draft";
import { ConfirmSheet } from "@/ui/confirm-sheet";
import { space } from "@/ui/theme";
import { NoteEditor } from "./note-editor";

interface NoteEditProps {
  note: Note;
  /** Null while the text is the note's own. */
  draft: string | null;
  autoFocus: boolean;
  setOpen: (isOpen: boolean) => void;
}

export function NoteEdit({ note, draft, autoFocus, setOpen }: NoteEditProps) {
  const { t } = useTranslation();
  const [isDiscarding, setDiscarding] = useState(false);
  // An edit starts at the end of the text. Once the field has the focus, the caret is the user's.
  const [isOpening, setOpening] = useState(autoFocus);
  const end = note.text.length;

  function type(typed: string): void {
    setOpen(true);
    drafts.type(note, typed === note.text ? null : typed);
  }

  async function discard(): Promise<void> {
    await drafts.discard(note);
    setOpen(false);
  }

  return (
    <View style={{ paddingBottom: space.sm }}>
      <NoteEditor
        draft={{ ...note, text: draft ?? note.text }}
        field={{
          testID: "note-edit-field",
          label: t("notes.edit"),
          autoFocus,
          selection: isOpening ? { start: end, end } : undefined,
          onFocus: () => setOpening(false),
        }}
        submit={{ testID: "save-note", label: t("common.save"), "aria-label": t("common.save") }}
        status={draft !== null && <DraftLabel>{t("notes.editDraft")}</DraftLabel>}
        onType={type}
        onSaved={() => setOpen(false)}
        onCancel={() => (draft === null ? setOpen(false) : setDiscarding(true))}
      />
      {isDiscarding && (
        <ConfirmSheet
          title={t("edit.discardTitle")}
          body={t("notes.discardBody")}
          confirmLabel={t("edit.discard")}
          closeLabel={t("edit.keepEditing")}
          failureText={t("common.deleteFailed")}
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </View>
  );
}
