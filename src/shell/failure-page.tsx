import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button } from "@/ui/button";
import { Message } from "@/ui/message";
import { Page, pageContent } from "@/ui/page";
import { Text } from "@/ui/text";

interface FailurePageProps {
  title: string;
  cause: string;
  onRetry(): void;
}

export function FailurePage({ title, cause, onRetry }: FailurePageProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <ScrollView contentContainerStyle={[pageContent, { flexGrow: 1, justifyContent: "center" }]}>
        <Text role="heading" aria-level={1} size="title">
          {title}
        </Text>
        <Message size="body">{cause}</Message>
        <Button variant="filled" label={t("common.retry")} onPress={() => onRetry()} />
      </ScrollView>
    </Page>
  );
}
