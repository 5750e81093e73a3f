import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import type { RowMetrics } from "./metrics";

interface MoreRowsProps {
  total: number;
  metrics: RowMetrics;
}

/** How many rows are below the edge. It never stands over one, where a tap on it would call. */
export function MoreRows({ total, metrics }: MoreRowsProps) {
  const { t } = useTranslation();
  return (
    <Text
      testID="more-rows"
      size={metrics.counterSize}
      tone="muted"
      style={metrics.isTight ? styles.besideCode : [styles.line, { height: metrics.counterHeight }]}
    >
      {total > 0 ? t("dial.more", { total }) : ""}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: "center" },
  besideCode: { position: "absolute", top: "100%", end: space.xs, paddingTop: 2 },
});
