import { memo } from "react";
import { useTranslation } from "react-i18next";
import { aimingAt } from "@/dial/input/dial-store";
import { FingerTarget } from "@/ui/touch/finger-target";
import { RowFace, type RowFaceProps } from "./row-face";
import { rowStyles } from "./row-styles";
import { useDrawnEntry } from "./use-drawn-entry";

interface MatchRowProps extends RowFaceProps {
  top: number;
}

/** One of the five places for a match. It stays mounted, and is hidden while it has no entry. */
export const MatchRow = memo(function MatchRow({ top, ...face }: MatchRowProps) {
  const { t } = useTranslation();
  const { entry, detail, isHead, metrics } = face;
  const styles = rowStyles(metrics);
  const entryAt = useDrawnEntry(entry, top);
  const listener = aimingAt(({ at }) => {
    const callee = entryAt(at);
    return callee ? { kind: "call", callee } : null;
  });
  const label = entry && `${t("dial.rowLabel", { name: entry.name, code: entry.code })}, ${detail}`;

  return (
    <FingerTarget
      kind="row"
      isHidden={!entry}
      subject={entry?.id}
      testID={`match-${entry?.code}`}
      aria-label={label}
      style={[styles.row, isHead && styles.inCard]}
      {...listener}
    >
      <RowFace {...face} />
    </FingerTarget>
  );
});
