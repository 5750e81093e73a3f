import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/ui/button";
import { Message } from "@/ui/message";
import { OpenSettingsButton } from "@/ui/open-settings-button";
import { space } from "@/ui/theme";
import type { CallProblem } from "./call-flow";
import { calls } from "./calls";

interface CallMessageProps {
  problem: CallProblem;
  /** Puts the action beside the words, where height is short. */
  isLow?: boolean;
}

export function CallMessage({ problem: { kind, callee }, isLow }: CallMessageProps) {
  const { t } = useTranslation();
  const size = isLow ? "caption" : "label";
  const alignment = !isLow && styles.centred;
  return (
    <View style={isLow && styles.low}>
      <View style={[styles.words, isLow && styles.wide]}>
        <Message size={size} tone={kind === "denied" ? "warning" : "danger"} style={alignment}>
          {t(`calling.${kind}`)}
        </Message>
        {kind === "unsupported" && (
          <Message size={size} tone="text" numberOfLines={2} style={alignment}>
            {t("calling.notCalled", { name: callee.name })}
          </Message>
        )}
      </View>
      <View style={isLow && styles.action}>
        {kind === "denied" ? (
          <OpenSettingsButton variant="link" />
        ) : (
          <Button variant="link" label={t("calling.tryAgain")} onPress={() => calls.call(callee)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  low: { flexDirection: "row", alignItems: "center", paddingStart: space.lg },
  words: { paddingVertical: space.xs },
  wide: { flex: 1 },
  centred: { textAlign: "center", paddingHorizontal: space.xs },
  action: { maxWidth: "42%" },
});
