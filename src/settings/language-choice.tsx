import { useTranslation } from "react-i18next";
import { LANGUAGES, SYSTEM_LANGUAGE } from "@/i18n/languages";
import { appStore, useDirectory } from "@/store/app-store";
import { setLanguage } from "@/store/plans";
import { Choices } from "@/ui/choices";
import { FailureMessage } from "@/ui/failure-message";
import { useAction } from "@/ui/use-action";

export function LanguageChoice() {
  const { t } = useTranslation();
  const saved = useDirectory((directory) => directory.settings.language);
  const choose = useAction((language: string) => appStore.write(setLanguage(language)));
  const choices = [
    { value: SYSTEM_LANGUAGE, label: t("settings.systemLanguage") },
    ...LANGUAGES.map(({ tag, name }) => ({ value: tag, label: name })),
  ];
  return (
    <>
      <Choices
        label={t("settings.language")}
        choices={choices}
        chosen={saved ?? SYSTEM_LANGUAGE}
        onChoose={choose.run}
      />
      <FailureMessage error={choose.error}>{t("settings.languageFailed")}</FailureMessage>
    </>
  );
}
