import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { appStore } from "@/store/app-store";
import { Button } from "@/ui/button";
import { Message } from "@/ui/message";
import { useAction } from "@/ui/use-action";
import { deviceFiles } from "./device-files";
import type { Delivery } from "./file-exchange";
import { isOverSizeLimit, SIZE_LIMIT_MB, writeBackup } from "./format";

type Outcome = { kind: "nothingToExport" } | (Delivery & Record<"name", string>);

function describeOutcome(t: TFunction, outcome: Outcome): string {
  if (outcome.kind === "nothingToExport") return t("backup.nothingToExport");
  if (outcome.kind === "kept") return t("backup.kept", { location: outcome.location });
  return t(`backup.${outcome.kind}`, { name: outcome.name });
}

export function ExportAction() {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isOversize, setOversize] = useState(false);

  const exportList = useAction(async () => {
    setOutcome(null);
    setOversize(false);
    const directory = appStore.state.getState();
    if (directory.entries.size === 0) return setOutcome({ kind: "nothingToExport" });
    // Lets the spinner reach the screen before a long list is written out.
    await new Promise((done) => setTimeout(done));
    const file = writeBackup(directory, new Date());
    setOversize(isOverSizeLimit(file.bytes.length));
    setOutcome({ ...(await deviceFiles.deliver(file)), name: file.name });
  });

  return (
    <>
      <Button
        testID="export"
        label={t("backup.export")}
        pending={exportList.isPending}
        onPress={exportList.run}
      />
      {exportList.hasFailed && <Message>{t("backup.exportFailed")}</Message>}
      {isOversize && <Message>{t("backup.oversize", { limit: SIZE_LIMIT_MB })}</Message>}
      {outcome && (
        <Message testID="export-result" tone="text">
          {describeOutcome(t, outcome)}
        </Message>
      )}
    </>
  );
}
