import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { fonts } from "@/ui/theme";
import { FailurePage } from "./failure-page";
import { Frame } from "./frame";
import { retryLoad } from "./host";
import { useStartup } from "./startup";
import { useLanguage } from "./use-language";

void preventAutoHideAsync();

const FONT_FILES = { [fonts.regular]: Inter_400Regular, [fonts.medium]: Inter_500Medium };

function Screens() {
  const { t } = useTranslation();
  const startup = useStartup();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  // Without its font the app still dials.
  const isLoading = startup === "loading" || !(hasFonts || fontError);

  useEffect(() => {
    if (!isLoading) hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup !== "ready") {
    return (
      <FailurePage
        title={t("failure.loadTitle")}
        cause={t(`failure.${startup}`)}
        onRetry={retryLoad}
      />
    );
  }
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function RootLayout() {
  useLanguage();
  return (
    <Frame>
      <Screens />
    </Frame>
  );
}
