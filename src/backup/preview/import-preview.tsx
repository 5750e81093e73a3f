import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { compareWith } from "@/backup/conflicts";
import type { ConflictChoice, ImportMode } from "@/backup/import-plan";
import type { Backup } from "@/backup/reading/read-backup";
import { useProgress } from "@/backup/use-progress";
import { describeFailure } from "@/i18n/describe-failure";
import { isListEmpty, type Directory } from "@/store/directory";
import { CapTextScale } from "@/ui/appearance";
import { Button, shareRow } from "@/ui/button";
import { Choices } from "@/ui/choices";
import { Message } from "@/ui/message";
import { Sheet } from "@/ui/sheet";
import { SectionTitle, Text } from "@/ui/text";
import { PINNED_SCALE } from "@/ui/theme";
import { useAction } from "@/ui/use-action";
import { ConflictList } from "./conflict-list";
import { describeContents, describeLoss, lossOf } from "./describe-preview";
import { SkippedList } from "./skipped-list";

const CHOICES: ConflictChoice[] = ["keepExisting", "useImported"];
const TALL_WINDOW = 640;

interface ImportPreviewProps {
  backup: Backup;
  /** The list that the file is held against. */
  directory: Directory;
  /** Said in place of what each button deletes. */
  consequence?: string;
  onImport: (mode: ImportMode, onProgress: (fraction: number) => void) => Promise<void>;
  onClose: () => void;
}

/**
 * The preview is the confirmation, so what each button deletes is in view when it opens: pinned
 * above the buttons in a tall window, and otherwise first in the body.
 */
export function ImportPreview({ backup, directory, onImport, ...props }: ImportPreviewProps) {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  const [choice, setChoice] = useState<ConflictChoice>("keepExisting");
  const { percent, follow } = useProgress();
  const apply = useAction((mode: ImportMode) => follow((report) => onImport(mode, report)));

  const { identicalCount, differing, losses } = useMemo(() => {
    const comparison = compareWith(directory, backup.entries);
    const replaceable = comparison.differing.map(({ stored }) => stored);
    const byMode = {
      keepExisting: lossOf(directory, []),
      useImported: lossOf(directory, replaceable),
      replaceAll: lossOf(directory, directory.entries.values()),
    };
    return { ...comparison, losses: byMode };
  }, [backup, directory]);

  const title = describeContents(t, backup.entries.length, identicalCount + differing.length);
  if (backup.entries.length === 0) {
    return (
      <Sheet title={title} onClose={props.onClose}>
        <Message>{t("preview.nothingValid")}</Message>
        <SkippedList of="entries" skips={backup.skippedEntries} />
      </Sheet>
    );
  }

  const consequence =
    props.consequence ??
    `${describeLoss(t, "replace", losses.replaceAll)}\n${describeLoss(t, "merge", losses[choice])}`;
  const progress = percent ? t("backup.importingPart", { percent }) : t("backup.importing");
  const buttons = (
    <>
      <Button
        testID="import-replace"
        variant={isListEmpty(directory) ? "outlined" : "danger"}
        label={t("preview.replaceAll")}
        disabled={apply.isPending}
        onPress={() => apply.run("replaceAll")}
        style={shareRow}
      />
      <Button
        testID="import-merge"
        variant="filled"
        label={t("preview.merge")}
        disabled={apply.isPending}
        onPress={() => apply.run(choice)}
        style={shareRow}
      />
    </>
  );
  return (
    <Sheet
      title={title}
      action={buttons}
      footnote={isTall ? consequence : undefined}
      pendingLabel={apply.isPending ? progress : undefined}
      error={apply.error ? describeFailure(t, t("backup.importFailed"), apply.error) : undefined}
      onClose={props.onClose}
    >
      {!isTall && (
        <CapTextScale at={PINNED_SCALE}>
          <Text size="label">{consequence}</Text>
        </CapTextScale>
      )}
      {identicalCount > 0 && (
        <Text size="label" tone="muted">
          {t("preview.identical", { count: identicalCount })}
        </Text>
      )}
      <ConflictList conflicts={differing} />
      {differing.length > 0 && (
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
      <SkippedList of="entries" skips={backup.skippedEntries} />
      <SkippedList of="notes" skips={backup.skippedNotes} />
    </Sheet>
  );
}
