import { useTranslation } from "react-i18next";
import { useDirectory } from "@/store/app-store";
import { draftCountOf } from "@/store/directory";
import { Text } from "@/ui/text";

interface DraftMarkProps {
  entryId: string;
}

/** Says that an entry has a note that was typed and not saved. */
export function DraftMark({ entryId }: DraftMarkProps) {
  const { t } = useTranslation();
  const hasDraft = useDirectory((directory) => draftCountOf(directory, entryId) > 0);
  if (!hasDraft) return null;
  return (
    <Text testID="draft-mark" size="caption" weight="medium" tone="warning">
      {t("notes.draft")}
    </Text>
  );
}
