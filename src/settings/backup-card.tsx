import { useFocusEffect } from "expo-router";
import { useCallback, useReducer } from "react";
import { useTranslation } from "react-i18next";
import { ExportAction } from "@/backup/export-action";
import { ImportAction } from "@/backup/import-action";
import { appStore } from "@/store/app-store";
import { Card, CardRow } from "@/ui/card";
import { Text } from "@/ui/text";

function increment(count: number): number {
  return count + 1;
}

/**
 * A message here speaks of the list as it was. The list changes only by an import or on another
 * screen, so after either the actions start afresh, through their keys.
 */
export function BackupCard() {
  const { t } = useTranslation();
  const [visits, endVisit] = useReducer(increment, 0);
  const [imports, countImport] = useReducer(increment, 0);
  useFocusEffect(useCallback(() => endVisit, []));
  return (
    <Card key={visits}>
      <CardRow>
        <ExportAction key={imports} />
        <ImportAction
          button={{ testID: "import", label: t("backup.import") }}
          into={appStore}
          onImported={countImport}
        />
      </CardRow>
      <CardRow>
        <Text size="label" tone="muted">
          {t("backup.about")}
        </Text>
      </CardRow>
    </Card>
  );
}
