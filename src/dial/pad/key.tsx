import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { dialer, pressKey } from "@/dial/input/dial-store";
import type { KeyName } from "@/dial/input/typed-code";
import { themedStyles, useTextScale } from "@/ui/appearance";
import type { Box } from "@/ui/fit";
import { FittedText } from "@/ui/fitted-text";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { PINNED_SCALE, radius, space, typeSize } from "@/ui/theme";
import { FingerTarget } from "@/ui/touch/finger-target";
import type { Finger } from "@/ui/touch/fingers";

const FADE = { duration: 160, reduceMotion: ReduceMotion.System };
const TALLEST_ON_A_PHONE = 80;

interface KeyProps {
  name: KeyName;
  size: Box;
}

export function Key({ name, size }: KeyProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const glow = useSharedValue(0);
  const glowStyle = useAnimatedStyle(() => ({ opacity: glow.get() }));
  const growth = Math.max(1, Math.min(size.width, size.height) / TALLEST_ON_A_PHONE);
  const scale = growth * Math.min(useTextScale(), PINNED_SCALE);

  function press({ at }: Finger): void {
    pressKey(name, at);
    if (name === "backspace") dialer.holdBackspace(() => pressKey("clear", performance.now()));
    glow.set(1);
  }

  function release(): void {
    if (name === "backspace") dialer.releaseBackspace();
    glow.set(withTiming(0, FADE));
  }

  const isDigit = name !== "clear" && name !== "backspace";
  return (
    <FingerTarget
      kind="key"
      testID={`key-${name}`}
      aria-label={isDigit ? name : t(`dial.${name}`)}
      onLand={press}
      onEnd={release}
      frameStyle={size}
      style={styles.target}
    >
      <View style={[styles.face, isDigit && styles.filled]}>
        <Animated.View style={[styles.glow, glowStyle]} />
        {isDigit && (
          <Text digits size={Math.round(typeSize.key * scale)}>
            {name}
          </Text>
        )}
        {name === "clear" && (
          <FittedText
            box={{ width: size.width - space.sm, height: size.height / 2 }}
            size={Math.round(typeSize.label * scale)}
            tone="muted"
          >
            {t("dial.clear")}
          </FittedText>
        )}
        {name === "backspace" && (
          <View>
            <Icon name="backspace" size={26 * growth} />
          </View>
        )}
      </View>
    </FingerTarget>
  );
}

const useStyles = themedStyles((colors) => ({
  // The gap between keys is painted inside the target, so every point belongs to a key.
  target: { padding: space.xs },
  face: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.md },
  filled: { backgroundColor: colors.well },
  glow: { ...StyleSheet.absoluteFill, borderRadius: radius.md, backgroundColor: colors.hairline },
}));
