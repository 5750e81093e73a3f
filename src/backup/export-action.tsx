import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { blameFullStorage } from "@/storage/full-storage";
import { appStore } from "@/store/app-store";
import { isListEmpty } from "@/store/directory";
import { Button } from "@/ui/button";
import { FailureMessage } from "@/ui/failure-message";
import { Message } from "@/ui/message";
import { useAction } from "@/ui/use-action";
import { deviceFiles } from "./device-files";
import type { Delivery } from "./file-exchange";
import { LIMITS, type Limit } from "./limits";
import { writeBackup } from "./write-backup";

type Outcome = { kind: "nothingToExport" } | (Delivery & Record<"name", string>);

function describeOutcome(t: TFunction, outcome: Outcome): string {
  if (outcome.kind === "nothingToExport") return t("backup.nothingToExport");
  if (outcome.kind === "kept") return t("backup.kept", { location: outcome.location });
  return t(`backup.${outcome.kind}`, { name: outcome.name });
}

export function ExportAction() {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [brokenLimit, setBrokenLimit] = useState<Limit | null>(null);

  const exportList = useAction(async () => {
    setOutcome(null);
    setBrokenLimit(null);
    const directory = appStore.state.getState();
    if (isListEmpty(directory)) return setOutcome({ kind: "nothingToExport" });
    // Lets the spinner reach the screen before a long list is written out.
    await new Promise((done) => setTimeout(done));
    const file = writeBackup(directory, new Date());
    setBrokenLimit(file.brokenLimit);
    const delivery = await deviceFiles.deliver(file).catch(blameFullStorage);
    setOutcome({ ...delivery, name: file.name });
  });

  return (
    <>
      <Button
        testID="export"
        label={t("backup.export")}
        pending={exportList.isPending}
        onPress={exportList.run}
      />
      <FailureMessage error={exportList.error}>{t("backup.exportFailed")}</FailureMessage>
      {brokenLimit && (
        <Message>{`${t(`refusals.${brokenLimit}`, LIMITS)} ${t("backup.notReadBack")}`}</Message>
      )}
      {outcome && (
        <Message testID="export-result" tone="text">
          {describeOutcome(t, outcome)}
        </Message>
      )}
    </>
  );
}
