import { useTranslation } from "react-i18next";
import { addNote } from "@/store/plans";
import { NoteEditor } from "./note-editor";

interface NoteComposerProps {
  entryId: string;
  autoFocus: boolean;
}

export function NoteComposer({ entryId, autoFocus }: NoteComposerProps) {
  const { t } = useTranslation();
  return (
    <NoteEditor
      draftId={entryId}
      field={{
        testID: "note-field",
        label: t("notes.new"),
        placeholder: t("notes.placeholder"),
        autoFocus,
      }}
      submit={{ testID: "add-note", label: t("notes.add") }}
      plan={(text) => addNote(entryId, text)}
    />
  );
}
