import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { Message } from "./message";
import { useAction } from "./use-action";

interface OpenSettingsButtonProps {
  variant: "link" | "outlined";
}

/** Opens the app's page in the system settings, where permissions are granted. */
export function OpenSettingsButton({ variant }: OpenSettingsButtonProps) {
  const { t } = useTranslation();
  const open = useAction(() => openSettings());
  return (
    <>
      <Button variant={variant} label={t("common.openSettings")} onPress={open.run} />
      {open.error && <Message>{t("common.openSettingsFailed")}</Message>}
    </>
  );
}
