import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DeleteEntrySheet } from "@/entries/delete-entry-sheet";
import type { SpeedDial } from "@/model/records";
import { Button } from "@/ui/button";
import { Header } from "@/ui/page";
import { space } from "@/ui/theme";
import { useGoBack } from "@/ui/use-go-back";

interface DetailHeaderProps {
  entry: SpeedDial;
}

export function DetailHeader({ entry }: DetailHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [isDeleting, setDeleting] = useState(false);
  const actions = (
    <View style={styles.actions}>
      <Button
        testID="edit-entry"
        label={t("common.edit")}
        onPress={() => router.navigate({ pathname: "/edit", params: { id: entry.id } })}
        style={styles.action}
      />
      <Button
        testID="delete-entry"
        label={t("common.delete")}
        onPress={() => setDeleting(true)}
        style={styles.action}
      />
    </View>
  );
  return (
    <>
      <Header onBack={goBack} action={actions} />
      {isDeleting && <DeleteEntrySheet entry={entry} onClose={() => setDeleting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { borderWidth: 0 },
  actions: { flexDirection: "row", marginEnd: -space.md },
});
