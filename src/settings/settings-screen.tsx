import Constants from "expo-constants";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Card } from "@/ui/card";
import { Header, Page, pageContent } from "@/ui/page";
import { SectionTitle } from "@/ui/text";
import { space } from "@/ui/theme";
import { ValueRow } from "@/ui/value-row";
import { BackupCard } from "./backup-card";
import { LanguageChoice } from "./language-choice";

interface SectionProps extends PropsWithChildren {
  title: string;
}

function Section({ title, children }: SectionProps) {
  return (
    <View style={{ gap: space.sm, marginBottom: space.sm }}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Page>
      <Header title={t("tabs.settings")} />
      <ScrollView contentContainerStyle={pageContent}>
        <Section title={t("backup.title")}>
          <BackupCard />
        </Section>
        <Section title={t("settings.language")}>
          <LanguageChoice />
        </Section>
        <Section title={t("settings.about")}>
          <Card>
            <ValueRow
              digits
              label={t("settings.version")}
              value={Constants.expoConfig?.version ?? ""}
            />
          </Card>
        </Section>
      </ScrollView>
    </Page>
  );
}
