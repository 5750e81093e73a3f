import Constants from "expo-constants";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { ExportAction } from "@/backup/export-action";
import { ImportAction } from "@/backup/import-action";
import { Card, CardRow } from "@/ui/card";
import { Header, Page, pageContent } from "@/ui/page";
import { SectionTitle, Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { ValueRow } from "@/ui/value-row";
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
          <Card>
            <CardRow>
              <ExportAction />
              <ImportAction />
            </CardRow>
            <CardRow>
              <Text size="label" tone="muted">
                {t("backup.about")}
              </Text>
            </CardRow>
          </Card>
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
