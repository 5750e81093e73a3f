import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/button";
import { Message } from "@/ui/message";
import { waitForModalExit } from "@/ui/modal-exit";
import { useAction } from "@/ui/use-action";
import { chooseBackup } from "./choose-backup";
import { deviceFiles } from "./device-files";
import { SIZE_LIMIT_MB } from "./format";
import type { ImportTally } from "./import-plan";
import { ImportPreview } from "./import-preview";
import type { Backup, Refusal } from "./read-backup";

interface Outcome extends ImportTally {
  skipped: number;
  skippedNotes: number;
}

type Stage =
  | { kind: "refused"; refusal: Refusal }
  | { kind: "preview"; backup: Backup }
  | { kind: "done"; outcome: Outcome };

function describeOutcome(t: TFunction, outcome: Outcome): string {
  const sentences: string[] = [t("backup.result", { ...outcome })];
  if (outcome.skippedNotes > 0)
    sentences.push(t("backup.resultSkippedNotes", { total: outcome.skippedNotes }));
  if (outcome.deleted > 0) sentences.push(t("backup.resultDeleted", { total: outcome.deleted }));
  return sentences.join(" ");
}

export function ImportAction() {
  const { t } = useTranslation();
  const [stage, setStage] = useState<Stage | null>(null);

  const choose = useAction(async () => {
    setStage(null);
    const read = await chooseBackup(deviceFiles);
    if (!read) return;
    await waitForModalExit();
    setStage(
      read.ok ? { kind: "preview", backup: read.value } : { kind: "refused", refusal: read.fault },
    );
  });

  function finish({ skippedEntries, skippedNotes }: Backup, tally: ImportTally): void {
    const outcome = { ...tally, skipped: skippedEntries.length, skippedNotes: skippedNotes.length };
    setStage({ kind: "done", outcome });
  }

  return (
    <>
      <Button
        testID="import"
        label={t("backup.import")}
        pending={choose.isPending}
        onPress={choose.run}
      />
      {choose.hasFailed && <Message>{t("backup.readFailed")}</Message>}
      {stage?.kind === "refused" && (
        <>
          <Message weight="medium">{t("backup.invalid")}</Message>
          <Message tone="muted">{t(`refusals.${stage.refusal}`, { limit: SIZE_LIMIT_MB })}</Message>
        </>
      )}
      {stage?.kind === "done" && (
        <Message testID="import-result" tone="text">
          {describeOutcome(t, stage.outcome)}
        </Message>
      )}
      {stage?.kind === "preview" && (
        <ImportPreview
          backup={stage.backup}
          onDone={(tally) => finish(stage.backup, tally)}
          onClose={() => setStage(null)}
        />
      )}
    </>
  );
}
