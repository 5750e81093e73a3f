import { useTranslation } from "react-i18next";
import type { SpeedDial } from "@/model/records";
import { appStore, useNotes } from "@/store/app-store";
import { deleteEntry } from "@/store/plans";
import { ConfirmSheet } from "@/ui/confirm-sheet";

interface DeleteEntrySheetProps {
  entry: SpeedDial;
  onClose(): void;
}

export function DeleteEntrySheet({ entry, onClose }: DeleteEntrySheetProps) {
  const { t } = useTranslation();
  const count = useNotes(entry.id).length;
  return (
    <ConfirmSheet
      title={t("detail.deleteTitle", { name: entry.name })}
      body={
        count > 0
          ? t("detail.deleteWithNotes", { count })
          : t("detail.deleteBody", { code: entry.code })
      }
      confirmLabel={t("common.delete")}
      onConfirm={() => appStore.write(deleteEntry(entry))}
      onClose={onClose}
    />
  );
}
