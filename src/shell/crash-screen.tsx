import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { FailurePage } from "./failure-page";
import { Frame } from "./frame";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Frame>
      <FailurePage title={t("failure.crashTitle")} cause={t("failure.crash")} onRetry={retry} />
    </Frame>
  );
}
