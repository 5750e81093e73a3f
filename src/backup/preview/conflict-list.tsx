import { useTranslation } from "react-i18next";
import { differingFields, textsMissingFrom, type Conflict } from "@/backup/conflicts";
import type { FieldName } from "@/model/entry";
import type { EntryFields } from "@/model/records";
import { keepDigitOrder } from "@/notes/digit-order";
import { Text } from "@/ui/text";
import { EntryGroup, NamedEntry } from "./entry-group";

const NOTES_QUOTED = 3;

interface LoneNotesProps {
  side: "notesOnlyHere" | "notesOnlyInFile";
  texts: string[];
}

function LoneNotes({ side, texts }: LoneNotesProps) {
  const { t } = useTranslation();
  if (texts.length === 0) return null;
  const quoted: string[] = texts
    .slice(0, NOTES_QUOTED)
    .map((text) => t("preview.quoted", { text: keepDigitOrder(text) }));
  if (texts.length > NOTES_QUOTED) quoted.push("…");
  return (
    <Text size="label" tone="muted" numberOfLines={6}>
      {t(`preview.${side}`, { count: texts.length, texts: quoted.join(", ") })}
    </Text>
  );
}

function ConflictRow(conflict: Conflict) {
  const { t } = useTranslation();
  const { stored, storedNotes, imported } = conflict;

  function describe(side: "valueHere" | "valueInFile", entry: EntryFields, field: FieldName) {
    const value = entry[field] ?? t("preview.noValue");
    return t(`preview.${side}`, { field: t(`fields.${field}`), value });
  }

  return (
    <NamedEntry code={stored.code} name={stored.name}>
      {differingFields(conflict).map((field) => (
        <Text key={field} size="label" tone="muted">
          {`${describe("valueHere", stored, field)}\n${describe("valueInFile", imported, field)}`}
        </Text>
      ))}
      <LoneNotes side="notesOnlyHere" texts={textsMissingFrom(imported.notes, storedNotes)} />
      <LoneNotes side="notesOnlyInFile" texts={textsMissingFrom(storedNotes, imported.notes)} />
    </NamedEntry>
  );
}

interface ConflictListProps {
  conflicts: Conflict[];
}

export function ConflictList({ conflicts }: ConflictListProps) {
  const { t } = useTranslation();
  return (
    <EntryGroup
      title={t("preview.differing", { count: conflicts.length })}
      items={conflicts}
      renderItem={(conflict) => <ConflictRow key={conflict.stored.id} {...conflict} />}
    />
  );
}
