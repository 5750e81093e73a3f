import { useLocales } from "expo-localization";
import { useLayoutEffect } from "react";
import { resolveLanguage } from "@/i18n/languages";
import { translator } from "@/i18n/translator";
import { useDirectory } from "@/store/app-store";
import { declareLanguage } from "./host";

export function useLanguage(): void {
  const saved = useDirectory((directory) => directory.settings.language);
  const language = resolveLanguage(
    saved,
    useLocales().map((locale) => locale.languageTag),
  );
  useLayoutEffect(() => {
    if (translator.language !== language) void translator.changeLanguage(language);
    declareLanguage(language);
  }, [language]);
}
