import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { bareNumber } from "@/calling/call-flow";
import { aimingAt } from "@/dial/input/dial-store";
import { themedStyles } from "@/ui/appearance";
import { FittedText } from "@/ui/fitted-text";
import { Icon } from "@/ui/icon";
import { radius, space, TARGET } from "@/ui/theme";
import { FingerTarget } from "@/ui/touch/finger-target";
import type { RowMetrics } from "./metrics";

const ICON_SIZE = 28;

interface EmergencyButtonProps {
  number: string;
  height: number;
  metrics: RowMetrics;
}

export function EmergencyButton({ number, height, metrics }: EmergencyButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow, padding } = metrics;
  const margin = Math.min(padding / 4, (height - TARGET) / 2);
  const textHeight = height - 2 * margin - space.xs;
  const inset = isNarrow ? space.xs : space.lg;
  const width = metrics.width - padding - 2 * inset - (isNarrow ? 0 : ICON_SIZE + space.md);
  const titleHeight = textHeight * (isNarrow ? 0.5 : 0.6);
  return (
    <FingerTarget
      kind="row"
      testID="open-dialer"
      aria-label={t("dial.emergencyLabel", { number })}
      frameStyle={{ height, paddingVertical: margin, paddingHorizontal: padding / 2 }}
      style={[styles.button, { paddingHorizontal: inset }]}
      {...aimingAt(() => ({ kind: "call", callee: bareNumber(number) }))}
    >
      {!isNarrow && <Icon isFixed name="call" tone="onDanger" size={ICON_SIZE} />}
      <View style={styles.words}>
        <FittedText
          box={{ width, height: titleHeight }}
          size="key"
          tone="onDanger"
          style={styles.line}
        >
          {t("dial.emergency", { number })}
        </FittedText>
        <FittedText
          box={{ width, height: textHeight - titleHeight }}
          size={metrics.noticeSize}
          tone="onDanger"
          style={styles.line}
        >
          {t("dial.opensDialer")}
        </FittedText>
      </View>
    </FingerTarget>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    backgroundColor: colors.danger,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  line: { textAlign: "left" },
}));
