import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AddButtons, AddEntrySheets } from "@/contacts/add-entry-sheets";
import { useAddEntry } from "@/contacts/use-add-entry";
import { CapTextScale } from "@/ui/appearance";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";
import { PINNED_SCALE, space } from "@/ui/theme";

const STACKED_FROM = 260;

interface EmptyDialProps {
  height: number;
}

export function EmptyDial({ height }: EmptyDialProps) {
  const { t } = useTranslation();
  const flow = useAddEntry();
  const isLow = height < STACKED_FROM;
  return (
    <View style={[styles.empty, !isLow && styles.stacked]}>
      <CapTextScale at={isLow ? 1.1 : PINNED_SCALE}>
        <Text size="lead" style={styles.title}>
          {t("add.empty")}
        </Text>
        <View style={[styles.buttons, isLow && styles.sideBySide]}>
          <AddButtons flow={flow} isSideBySide={isLow} />
        </View>
        <Button
          variant="link"
          label={t("dial.importHint")}
          onPress={() => router.navigate("/settings")}
        />
      </CapTextScale>
      <AddEntrySheets flow={flow} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.lg },
  stacked: { gap: space.sm },
  title: { textAlign: "center", marginVertical: space.xs },
  buttons: { gap: space.sm },
  sideBySide: { flexDirection: "row" },
});
