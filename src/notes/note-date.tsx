import { useTranslation } from "react-i18next";
import { formatMoment } from "@/i18n/dates";
import type { Note } from "@/model/records";
import { Text, type TextProps } from "@/ui/text";

interface NoteDateProps extends Pick<TextProps, "style"> {
  note: Note;
}

export function NoteDate({ note, style }: NoteDateProps) {
  const { t, i18n } = useTranslation();
  const date = formatMoment(note.createdAt, i18n.language);
  if (date === null) return null;
  return (
    <Text size="caption" tone="muted" style={style}>
      {note.updatedAt === note.createdAt ? date : t("notes.edited", { date })}
    </Text>
  );
}
