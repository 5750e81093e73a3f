import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DraftLabel } from "@/notes/draft-mark";
import { drafts, useDraftText } from "@/notes/draft/use-draft";
import { useDirectory } from "@/store/app-store";
import { notesOf } from "@/store/directory";
import { Message } from "@/ui/message";
import { NoteEditor } from "./note-editor";

interface NoteComposerProps {
  entryId: string;
  autoFocus: boolean;
}

export function NoteComposer({ entryId, autoFocus }: NoteComposerProps) {
  const { t } = useTranslation();
  const place = { id: entryId, speedDialId: entryId };
  const text = useDraftText(place) ?? "";
  // The keyboard or the pinned notes may hide a note that was just added, so the field says so.
  const [added, setAdded] = useState<string | null>(null);
  const isAdded = useDirectory((directory) => notesOf(directory, entryId)[0]?.text === added);
  const outcome = isAdded && (
    <Message size="caption" tone="muted">
      {t("notes.added")}
    </Message>
  );

  function type(typed: string): void {
    setAdded(null);
    drafts.type(place, typed === "" ? null : typed);
  }

  return (
    <NoteEditor
      draft={{ ...place, text }}
      field={{
        testID: "note-field",
        label: t("notes.new"),
        placeholder: t("notes.new"),
        autoFocus,
      }}
      submit={{ testID: "add-note", label: t("notes.addShort"), "aria-label": t("notes.add") }}
      status={text.trim() === "" ? outcome : <DraftLabel>{t("notes.newDraft")}</DraftLabel>}
      onType={type}
      onSaved={setAdded}
    />
  );
}
