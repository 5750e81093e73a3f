import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Message } from "@/ui/message";
import { OpenSettingsButton } from "@/ui/open-settings-button";
import { space, TARGET } from "@/ui/theme";
import type { CallProblem } from "./call-flow";

interface CallMessageProps {
  problem: CallProblem;
}

export function CallMessage({ problem }: CallMessageProps) {
  const { t } = useTranslation();
  const isDenied = problem === "denied";
  return (
    <View style={styles.box}>
      <Message tone={isDenied ? "warning" : "danger"} style={styles.text}>
        {t(`calling.${problem}`)}
      </Message>
      {isDenied && <OpenSettingsButton variant="link" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TARGET,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
  },
  text: { textAlign: "center" },
});
