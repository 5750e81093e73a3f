import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AddEntrySheets } from "@/contacts/add-entry-sheets";
import { useAddEntry } from "@/contacts/use-add-entry";
import { CapTextScale } from "@/ui/appearance";
import { Button } from "@/ui/button";
import { clamp } from "@/ui/fit";
import { FittedText } from "@/ui/fitted-text";
import { space, TARGET } from "@/ui/theme";
import type { RowMetrics } from "./metrics";

const STACKED_FROM = 220;
const HINT_FROM = 144;

interface EmptyDialProps {
  metrics: RowMetrics;
  height: number;
}

export const EmptyDial = memo(function EmptyDial({ metrics, height }: EmptyDialProps) {
  const { t } = useTranslation();
  const flow = useAddEntry();
  const { width, isNarrow } = metrics;
  const isLow = height < STACKED_FROM;
  const isSideBySide = isLow && !isNarrow;
  const hasRoomForHint = height >= (isNarrow ? STACKED_FROM + TARGET : HINT_FROM);
  const padding = isNarrow ? space.xs : space.lg;
  const titleBox = {
    width: width - 2 * padding,
    height: clamp(height - 112, isNarrow ? 34 : 28, 72),
  };
  const buttonStyle = [isSideBySide && styles.half, (isLow || isNarrow) && styles.snug];
  return (
    <ScrollView
      testID="first-run"
      contentContainerStyle={[styles.empty, !isLow && styles.roomy, { paddingHorizontal: padding }]}
    >
      <FittedText box={titleBox} size="lead" style={styles.title}>
        {t("add.empty")}
      </FittedText>
      <CapTextScale at={isNarrow ? 0.9 : clamp(Math.min(height, width) / STACKED_FROM, 1, 1.6)}>
        <View style={[styles.buttons, isNarrow && styles.close, isSideBySide && styles.sideBySide]}>
          <Button
            variant="filled"
            label={t("add.pick")}
            pending={flow.pick.isPending}
            onPress={flow.pick.run}
            style={buttonStyle}
          />
          <Button label={t("add.number")} onPress={flow.addNumber} style={buttonStyle} />
        </View>
        {hasRoomForHint && (
          <Button
            variant="link"
            label={t("dial.importHint")}
            onPress={() => router.navigate("/settings")}
            style={styles.snug}
          />
        )}
      </CapTextScale>
      <AddEntrySheets flow={flow} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: "center", gap: space.xs, paddingTop: 2 },
  roomy: { gap: space.md },
  title: { textAlign: "center" },
  buttons: { gap: space.sm },
  close: { gap: space.xs },
  sideBySide: { flexDirection: "row" },
  half: { flex: 1 },
  snug: { paddingHorizontal: space.xs, paddingVertical: 0 },
});
