import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CapTextScale } from "@/ui/appearance";
import { Button } from "@/ui/button";
import { Message } from "@/ui/message";
import { Page, pageContent } from "@/ui/page";
import { Text } from "@/ui/text";
import { PINNED_SCALE } from "@/ui/theme";

interface FailurePageProps extends PropsWithChildren {
  title: string;
  cause: string;
  onRetry: () => void;
}

/** `children` are better ways out than Retry, where there are any. */
export function FailurePage({ title, cause, onRetry, children }: FailurePageProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <ScrollView
        style={{ marginBottom: bottom }}
        contentContainerStyle={[pageContent, { flexGrow: 1, justifyContent: "center" }]}
      >
        <CapTextScale at={PINNED_SCALE}>
          <Text role="heading" aria-level={1} size="title">
            {title}
          </Text>
        </CapTextScale>
        <Message size="body">{cause}</Message>
        {children}
        <Button
          variant={children ? "outlined" : "filled"}
          label={t("common.retry")}
          onPress={() => onRetry()}
        />
      </ScrollView>
    </Page>
  );
}
