import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ImportAction } from "@/backup/import-action";
import { appStore } from "@/store/app-store";
import { Button } from "@/ui/button";
import { ConfirmSheet } from "@/ui/confirm-sheet";
import { FailurePage } from "./failure-page";
import { retryLoad } from "./host";
import { startOver, type LoadFailure } from "./startup";

function Recovery() {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ImportAction
        button={{ testID: "restore", label: t("recovery.restore"), variant: "filled" }}
        into={{ state: appStore.state, write: startOver }}
        consequence={t("recovery.restoreBody")}
      />
      <Button
        testID="start-empty"
        label={t("recovery.startEmpty")}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t("recovery.startEmptyTitle")}
          body={t("recovery.startEmptyBody")}
          confirmLabel={t("recovery.startEmpty")}
          failureText={t("recovery.startEmptyFailed")}
          onConfirm={() => startOver(() => ({}))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

interface LoadFailurePageProps {
  cause: LoadFailure;
}

export function LoadFailurePage({ cause }: LoadFailurePageProps) {
  const { t } = useTranslation();
  return (
    <FailurePage title={t("failure.loadTitle")} cause={t(`failure.${cause}`)} onRetry={retryLoad}>
      {cause === "damaged" && <Recovery />}
    </FailurePage>
  );
}
