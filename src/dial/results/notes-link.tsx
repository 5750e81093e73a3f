import { useTranslation } from "react-i18next";
import type { ViewProps } from "react-native";
import { openEntry } from "@/entries/open-entry";
import { FingerTarget, whenTapped } from "@/ui/touch/finger-target";

interface NotesLinkProps extends Pick<ViewProps, "style" | "children"> {
  entryId: string;
}

/** Notes on Dial open their entry, and never call. */
export function NotesLink({ entryId, ...props }: NotesLinkProps) {
  const { t } = useTranslation();
  return (
    <FingerTarget
      kind="row"
      testID="dial-notes"
      subject={entryId}
      accessibilityHint={t("dial.opensEntry")}
      {...whenTapped(() => openEntry(entryId))}
      {...props}
    />
  );
}
