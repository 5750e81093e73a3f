import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CallMessage } from "@/calling/call-message";
import { calls, useCallProblem } from "@/calling/calls";
import { DeleteEntrySheet } from "@/entries/delete-entry-sheet";
import type { SpeedDial } from "@/model/records";
import { Button, ButtonRow, shareRow } from "@/ui/button";
import { Card } from "@/ui/card";
import { Settling } from "@/ui/settling";
import { Text } from "@/ui/text";
import { radius, space } from "@/ui/theme";
import { useSteadyTap } from "@/ui/use-steady-tap";
import { ValueRow } from "@/ui/value-row";

interface EntrySummaryProps {
  entry: SpeedDial;
}

export function EntrySummary({ entry }: EntrySummaryProps) {
  const { t } = useTranslation();
  const tap = useSteadyTap(entry, calls.call);
  const problem = useCallProblem(entry.id);
  const [isDeleting, setDeleting] = useState(false);
  return (
    <Settling style={styles.summary}>
      <Text selectable size="title">
        {entry.name}
      </Text>
      <Button
        testID="call-entry"
        variant="filled"
        icon="call"
        label={t("common.call")}
        style={styles.call}
        {...tap}
      />
      {problem && <CallMessage problem={problem} />}
      <Card>
        <ValueRow digits label={t("fields.code")} value={entry.code} />
        <ValueRow digits label={t("fields.phone")} value={entry.phone} />
        {entry.jobTitle !== null && (
          <ValueRow label={t("fields.jobTitle")} value={entry.jobTitle} />
        )}
        {entry.company !== null && <ValueRow label={t("fields.company")} value={entry.company} />}
        <ValueRow
          label={t("detail.source")}
          value={t(entry.sourceContactId ? "detail.picked" : "detail.typed")}
        />
      </Card>
      <ButtonRow>
        <Button
          testID="edit-entry"
          label={t("common.edit")}
          onPress={() => router.navigate({ pathname: "/edit", params: { id: entry.id } })}
          style={shareRow}
        />
        <Button
          testID="delete-entry"
          label={t("common.delete")}
          onPress={() => setDeleting(true)}
          style={shareRow}
        />
      </ButtonRow>
      {isDeleting && <DeleteEntrySheet entry={entry} onClose={() => setDeleting(false)} />}
    </Settling>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, marginBottom: space.sm },
  call: { minHeight: 64, borderRadius: radius.lg, userSelect: "none" },
});
