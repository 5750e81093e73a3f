import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { dialer, useDial } from "@/dial/input/dial-store";
import { CODE_LIMIT } from "@/model/code";
import { themedStyles } from "@/ui/appearance";
import { SMALLEST_TEXT, snugLine, type Box } from "@/ui/fit";
import { FittedText } from "@/ui/fitted-text";
import { LiveText, LiveView } from "@/ui/live/live";
import { follow } from "@/ui/live/look";
import { Text } from "@/ui/text";
import { emWidth } from "@/ui/text-width";
import { space, typeSize } from "@/ui/theme";

const TRACKING = 3;
const FULL_CODE_EMS = emWidth("0".repeat(CODE_LIMIT));
const LEAST_HINT_WIDTH = 64;
const COUNTER_WIDTH = 80;
const SIZE_ABOVE_HINT = 22;

const CODE = follow(dialer.state, ({ code }) => ({ text: code }));
const PROMPT = follow(dialer.state, ({ code }) => ({ isGone: code !== "" }));

export function CodeDisplay({ width, height }: Box) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOverfull = useDial((dial) => dial.isOverfull);

  const room = width - CODE_LIMIT * TRACKING - space.xs;
  const size = Math.floor(
    Math.min(Math.max(typeSize.code, 0.7 * height), 0.8 * height, room / FULL_CODE_EMS),
  );
  const sideWidth = (room - size * FULL_CODE_EMS) / 2 - space.xs;
  const isHintBeside = sideWidth >= LEAST_HINT_WIDTH;
  // Clear of the count of hidden rows, which stands here in a low window.
  const promptWidth = width - (isHintBeside ? 2 * COUNTER_WIDTH : space.sm);
  const codeSize = isOverfull && !isHintBeside ? Math.min(size, SIZE_ABOVE_HINT) : size;
  return (
    <View style={[styles.display, { height }]}>
      <LiveText
        live={CODE}
        testID="code-display"
        digits
        size={codeSize}
        style={[styles.code, { minHeight: snugLine(codeSize) }]}
      />
      {height > 0 && (
        <LiveView live={PROMPT} style={styles.prompt}>
          <FittedText
            box={{ width: promptWidth, height: Math.min(height, 34) }}
            tone="muted"
            style={styles.hint}
          >
            {t("dial.prompt")}
          </FittedText>
        </LiveView>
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
  prompt: { position: "absolute", alignSelf: "center" },
  hint: { textAlign: "center" },
  beside: { position: "absolute", start: space.xs },
}));
