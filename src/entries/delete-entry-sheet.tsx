import { useTranslation } from "react-i18next";
import type { SpeedDial } from "@/model/records";
import { appStore, useDirectory, useNotes } from "@/store/app-store";
import { draftCountOf } from "@/store/directory";
import { deleteEntry } from "@/store/plans";
import { ConfirmSheet } from "@/ui/confirm-sheet";

interface DeleteEntrySheetProps {
  entry: SpeedDial;
  onClose(): void;
}

export function DeleteEntrySheet({ entry, onClose }: DeleteEntrySheetProps) {
  const { t } = useTranslation();
  const notes = useNotes(entry.id).length;
  const drafts = useDirectory((directory) => draftCountOf(directory, entry.id));
  const sentences = [
    t("detail.deleteCode", { code: entry.code }),
    notes > 0 && t("detail.deleteNotes", { count: notes }),
    drafts > 0 && t("detail.deleteDrafts", { count: drafts }),
    t("detail.deleteIsFinal"),
  ];
  return (
    <ConfirmSheet
      title={t("detail.deleteTitle", { name: entry.name })}
      body={sentences.filter(Boolean).join(" ")}
      failureText={t("common.deleteFailed")}
      confirmLabel={t("common.delete")}
      onConfirm={() => appStore.write(deleteEntry(entry))}
      onClose={onClose}
    />
  );
}
