import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDial } from "@/dial/input/dial-store";
import { CODE_LIMIT } from "@/model/code";
import { themedStyles } from "@/ui/appearance";
import { SMALLEST_TEXT, type Box } from "@/ui/fit";
import { FittedText } from "@/ui/fitted-text";
import { Text } from "@/ui/text";
import { emWidth } from "@/ui/text-width";
import { space, typeSize } from "@/ui/theme";

const TRACKING = 3;
const FULL_CODE_EMS = emWidth("0".repeat(CODE_LIMIT));
const LEAST_HINT_WIDTH = 64;
const SIZE_ABOVE_HINT = 22;

export function CodeDisplay({ width, height }: Box) {
  const { t } = useTranslation();
  const styles = useStyles();
  const code = useDial((dial) => dial.code);
  const isOverfull = useDial((dial) => dial.isOverfull);

  const room = width - CODE_LIMIT * TRACKING - space.xs;
  const size = Math.floor(
    Math.min(Math.max(typeSize.code, 0.7 * height), 0.8 * height, room / FULL_CODE_EMS),
  );
  const sideWidth = (room - size * FULL_CODE_EMS) / 2 - space.xs;
  const isHintBeside = sideWidth >= LEAST_HINT_WIDTH;
  return (
    <View style={[styles.display, { height }]}>
      <Text
        testID="code-display"
        digits
        size={isOverfull && !isHintBeside ? Math.min(size, SIZE_ABOVE_HINT) : size}
        style={[styles.code, code === "" && styles.blank]}
      >
        {code}
      </Text>
      {code === "" && height > 0 && (
        <FittedText
          box={{ width: width - space.sm, height: Math.min(height, 34) }}
          tone="muted"
          style={styles.prompt}
        >
          {t("dial.prompt")}
        </FittedText>
      )}
      {isOverfull && (
        <Text
          size={SMALLEST_TEXT}
          tone="muted"
          numberOfLines={isHintBeside ? 2 : 1}
          style={[styles.hint, isHintBeside && [styles.beside, { width: sideWidth }]]}
        >
          {t("dial.full", { limit: CODE_LIMIT })}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Reversed, so that the hint stands above the code, clear of the call button's badge.
  display: {
    flexDirection: "column-reverse",
    justifyContent: "center",
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  code: { textAlign: "center", letterSpacing: TRACKING },
  blank: { flex: 1 },
  prompt: { position: "absolute", alignSelf: "center", textAlign: "center" },
  hint: { textAlign: "center" },
  beside: { position: "absolute", start: space.xs },
}));
