import { useTranslation } from "react-i18next";
import { useDirectory } from "@/store/app-store";
import { draftCountOf } from "@/store/directory";
import { Text, type TextProps } from "@/ui/text";

const WRAP = { maxWidth: "100%" } as const;

export function DraftLabel(props: TextProps) {
  return <Text size="caption" weight="medium" tone="warning" style={WRAP} {...props} />;
}

interface DraftMarkProps {
  entryId: string;
}

/** Says that an entry has a note that was typed and not saved. */
export function DraftMark({ entryId }: DraftMarkProps) {
  const { t } = useTranslation();
  const hasDraft = useDirectory((directory) => draftCountOf(directory, entryId) > 0);
  return hasDraft && <DraftLabel testID="draft-mark">{t("notes.draft")}</DraftLabel>;
}
