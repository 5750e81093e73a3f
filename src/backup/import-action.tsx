import type { TFunction } from "i18next";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import type { Directory } from "@/store/directory";
import type { DirectoryStore } from "@/store/directory-store";
import { Button } from "@/ui/button";
import { FailureMessage } from "@/ui/failure-message";
import { Message } from "@/ui/message";
import { useAction } from "@/ui/use-action";
import { deviceFiles } from "./device-files";
import { backupName } from "./format";
import { importEntries, type ImportTally } from "./import-plan";
import { LIMITS } from "./limits";
import { ImportPreview } from "./preview/import-preview";
import { chooseBackup } from "./reading/choose-backup";
import type { Refusal } from "./reading/parse-file";
import type { Backup } from "./reading/read-backup";
import { useProgress } from "./use-progress";

interface Outcome extends ImportTally {
  skipped: number;
  skippedNotes: number;
}

type Stage =
  | { kind: "refused"; refusal: Refusal; example: string }
  | { kind: "preview"; backup: Backup; directory: Directory }
  | { kind: "done"; outcome: Outcome };

function describeOutcome(t: TFunction, outcome: Outcome): string {
  const { skippedNotes, deleted } = outcome;
  const sentences: string[] = [t("backup.result", { ...outcome })];
  if (skippedNotes > 0) sentences.push(t("backup.resultSkippedNotes", { count: skippedNotes }));
  if (deleted > 0) sentences.push(t("backup.resultDeleted", { count: deleted }));
  return sentences.join("\n");
}

interface ImportActionProps {
  button: Pick<ComponentProps<typeof Button>, "testID" | "label" | "variant">;
  into: Pick<DirectoryStore, "state" | "write">;
  /** Said in the preview, in place of what each button deletes. */
  consequence?: string;
  onImported?: () => void;
}

/** A button that opens the file picker, and all that follows: refusal, preview and result. */
export function ImportAction({ button, into, consequence, onImported }: ImportActionProps) {
  const { t } = useTranslation();
  const [stage, setStage] = useState<Stage | null>(null);
  const { percent, follow } = useProgress();

  const choose = useAction(async () => {
    setStage(null);
    const read = await follow((report) => chooseBackup(deviceFiles, report));
    if (!read) return;
    setStage(
      read.ok
        ? { kind: "preview", backup: read.value, directory: into.state.getState() }
        : { kind: "refused", refusal: read.fault, example: backupName(new Date()) },
    );
  });

  function finish({ skippedEntries, skippedNotes }: Backup, tally: ImportTally): void {
    const outcome = { ...tally, skipped: skippedEntries.count, skippedNotes: skippedNotes.count };
    setStage({ kind: "done", outcome });
    onImported?.();
  }

  return (
    <>
      <Button {...button} pending={choose.isPending} onPress={choose.run} />
      {percent !== null && <Message tone="muted">{t("backup.readingPart", { percent })}</Message>}
      <FailureMessage error={choose.error}>{t("backup.readFailed")}</FailureMessage>
      {stage?.kind === "refused" && (
        <>
          <Message weight="medium">{t("backup.invalid")}</Message>
          <Message tone="muted">
            {`${t(`refusals.${stage.refusal}`, LIMITS)} ${t("backup.lookFor", { name: stage.example })}`}
          </Message>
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
          directory={stage.directory}
          consequence={consequence}
          onImport={async (mode, report) => {
            const { tally } = await into.write(importEntries(stage.backup.entries, mode), report);
            finish(stage.backup, tally);
          }}
          onClose={() => setStage(null)}
        />
      )}
    </>
  );
}
