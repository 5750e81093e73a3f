import { memo, use, useRef, useState } from "react";
import { View } from "react-native";
import type { Note } from "@/model/records";
import { useDraftText } from "@/notes/draft/use-draft";
import { NoteEdit } from "@/notes/editor/note-edit";
import { RevealContext } from "@/notes/viewport";
import { themedStyles } from "@/ui/appearance";
import { space } from "@/ui/theme";
import { NoteFooter } from "./note-footer";
import { NoteText, type Reading } from "./note-text";

interface NoteRowProps extends Reading {
  note: Note;
}

export const NoteRow = memo(function NoteRow({ note, ...reading }: NoteRowProps) {
  const styles = useStyles();
  const reveal = use(RevealContext);
  const row = useRef<View>(null);
  const draft = useDraftText(note);
  // An unchanged note has no draft, and a draft that comes back must not take the keyboard.
  const [isOpen, setOpen] = useState(false);

  return (
    <View ref={row} testID="note" style={styles.row}>
      {isOpen || draft !== null ? (
        <NoteEdit note={note} draft={draft} autoFocus={isOpen} setOpen={setOpen} />
      ) : (
        <>
          <NoteText text={note.text} {...reading} />
          <NoteFooter note={note} onEdit={() => setOpen(true)} onPinned={() => reveal(row)} />
        </>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { marginHorizontal: space.lg, borderBottomColor: colors.hairline, borderBottomWidth: 1 },
}));
