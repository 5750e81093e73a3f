import { memo } from "react";
import { useTranslation } from "react-i18next";
import { aimingAt } from "@/dial/input/dial-store";
import type { SpeedDial } from "@/model/records";
import { space } from "@/ui/theme";
import { FingerTarget } from "@/ui/touch/finger-target";
import { chipWidth, CodeLabel } from "./code-label";
import type { RowMetrics } from "./metrics";
import { rowStyle } from "./row-styles";

// Half of a name, which has two lines in a column.
const NAME_EMS = 6.2;

export function countColumns(longestCode: number, metrics: RowMetrics): number {
  const { width, padding, textSize, rowHeight } = metrics;
  const nameWidth = (2.4 * textSize <= rowHeight ? 1 : 1.5) * NAME_EMS * textSize;
  const cell = padding + chipWidth(longestCode, metrics) + space.md + nameWidth;
  return Math.max(1, Math.floor(width / cell));
}

interface CodeCellProps {
  entry: SpeedDial;
  longestCode: number;
  width: number;
  metrics: RowMetrics;
}

export const CodeCell = memo(function CodeCell({ width, ...label }: CodeCellProps) {
  const { t } = useTranslation();
  const { code, name } = label.entry;
  return (
    <FingerTarget
      kind="row"
      testID={`code-${code}`}
      aria-label={t("dial.codeLabel", { code, name })}
      style={[
        rowStyle(label.metrics),
        { width, paddingStart: label.metrics.padding, paddingEnd: space.xs },
      ]}
      {...aimingAt(() => ({ kind: "pick", code }))}
    >
      <CodeLabel {...label} />
    </FingerTarget>
  );
});
