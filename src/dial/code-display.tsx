import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CODE_LIMIT } from "@/model/code";
import { CapTextScale, themedStyles } from "@/ui/appearance";
import { FittedText } from "@/ui/fitted-text";
import { Text } from "@/ui/text";
import { space } from "@/ui/theme";
import { useDial } from "./dial-store";
import { CODE_HEIGHT } from "./layout";

const SIX_DIGITS_WIDTH = 160;

interface CodeDisplayProps {
  width: number;
}

export function CodeDisplay({ width }: CodeDisplayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { code, isOverfull } = useDial();
  const hintBox = {
    width: (width - SIX_DIGITS_WIDTH) / 2 - space.sm,
    height: CODE_HEIGHT - space.sm,
  };
  return (
    <View style={styles.display}>
      <CapTextScale at={1}>
        <Text testID="code-display" digits size="code" style={styles.code}>
          {code}
        </Text>
      </CapTextScale>
      {code === "" && (
        <FittedText
          box={{ width: width - space.xxl, height: 34 }}
          tone="muted"
          style={styles.prompt}
        >
          {t("dial.prompt")}
        </FittedText>
      )}
      {isOverfull && (
        <FittedText
          box={hintBox}
          size="caption"
          tone="muted"
          style={[styles.hint, { width: hintBox.width }]}
        >
          {t("dial.full", { limit: CODE_LIMIT })}
        </FittedText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  display: {
    height: CODE_HEIGHT,
    justifyContent: "center",
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  code: { minHeight: 44, textAlign: "center", letterSpacing: 3 },
  prompt: { position: "absolute", alignSelf: "center" },
  hint: { position: "absolute", end: space.sm, textAlign: "center" },
}));
