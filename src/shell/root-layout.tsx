import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { fonts } from "@/ui/theme";
import { Frame } from "./frame";
import { LoadFailurePage } from "./load-failure-page";
import { useStartup } from "./startup";
import { useLanguage } from "./use-language";

void preventAutoHideAsync();

const FONT_FILES = { [fonts.regular]: Inter_400Regular, [fonts.medium]: Inter_500Medium };

function Screens() {
  const startup = useStartup();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  // Without its font the app still dials.
  const isLoading = startup === "loading" || !(hasFonts || fontError);

  useEffect(() => {
    if (!isLoading) hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup !== "ready") return <LoadFailurePage cause={startup} />;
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
