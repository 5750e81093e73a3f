import type { TFunction } from "i18next";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { appStore } from "@/store/app-store";
import { Button } from "@/ui/button";
import { Choices } from "@/ui/choices";
import { Message } from "@/ui/message";
import { Sheet } from "@/ui/sheet";
import { SectionTitle, Text } from "@/ui/text";
import { useAction } from "@/ui/use-action";
import {
  findConflicts,
  importEntries,
  lossOf,
  type ConflictChoice,
  type ImportMode,
  type ImportTally,
  type Loss,
} from "./import-plan";
import type { Backup } from "./read-backup";
import { SkippedList } from "./skipped-list";

const CHOICES: ConflictChoice[] = ["keepExisting", "useImported"];

function describeLoss(t: TFunction, loss: Loss | null): string {
  if (!loss?.entries) return t("preview.noLoss");
  return t("preview.loss", {
    entries: t("counts.entries", { count: loss.entries }),
    notes: t("counts.notes", { count: loss.notes }),
  });
}

interface ImportPreviewProps {
  backup: Backup;
  onDone(tally: ImportTally): void;
  onClose(): void;
}

/** The preview is the confirmation, so each button stands under what it would delete. */
export function ImportPreview({ backup, onDone, onClose }: ImportPreviewProps) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<ConflictChoice>("keepExisting");
  const { conflicts, everything } = useMemo(() => {
    const directory = appStore.state.getState();
    return {
      conflicts: lossOf(directory, findConflicts(directory, backup.entries)),
      everything: lossOf(directory, [...directory.entries.values()]),
    };
  }, [backup]);

  const apply = useAction(async (mode: ImportMode) => {
    const { tally } = await appStore.write(importEntries(backup.entries, mode));
    onDone(tally);
  });

  const summary = t("preview.summary", {
    entries: t("counts.entries", { count: backup.entries.length }),
    conflicts: t("counts.conflicts", { count: conflicts.entries }),
  });
  const hasEntries = backup.entries.length > 0;
  return (
    <Sheet
      title={summary}
      onClose={onClose}
      pendingLabel={apply.isPending ? t("backup.importing") : undefined}
      error={apply.hasFailed ? t("backup.importFailed") : undefined}
    >
      {!hasEntries && <Message>{t("preview.nothingValid")}</Message>}
      <SkippedList of="entries" skips={backup.skippedEntries} />
      <SkippedList of="notes" skips={backup.skippedNotes} />
      {conflicts.entries > 0 && (
        <>
          <SectionTitle>{t("preview.conflictChoice")}</SectionTitle>
          <Choices<ConflictChoice>
            label={t("preview.conflictChoice")}
            choices={CHOICES.map((value) => ({ value, label: t(`preview.${value}`) }))}
            chosen={choice}
            onChoose={setChoice}
          />
        </>
      )}
      {hasEntries && (
        <>
          <Text size="label">
            {t("preview.mergeEffect", {
              loss: describeLoss(t, choice === "useImported" ? conflicts : null),
            })}
          </Text>
          <Button
            testID="import-merge"
            variant="filled"
            label={t("preview.merge")}
            disabled={apply.isPending}
            onPress={() => apply.run(choice)}
          />
          <Text size="label">
            {t("preview.replaceEffect", { loss: describeLoss(t, everything) })}
          </Text>
          <Button
            testID="import-replace"
            variant={everything.entries > 0 ? "danger" : "outlined"}
            label={t("preview.replaceAll")}
            disabled={apply.isPending}
            onPress={() => apply.run("replaceAll")}
          />
        </>
      )}
    </Sheet>
  );
}
