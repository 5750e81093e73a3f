import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { themedStyles } from "@/ui/appearance";
import { FittedText } from "@/ui/fitted-text";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { radius, space } from "@/ui/theme";
import { touchlessActivation } from "./key-input";
import { activateKey, fingerDown, fingerUp } from "./key-presses";
import type { KeyName } from "./typed-code";

const FADE = { duration: 160, reduceMotion: ReduceMotion.System };
const CLEAR_BOX = { width: 84, height: 48 };

interface KeyProps {
  name: KeyName;
}

export function Key({ name }: KeyProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const glow = useSharedValue(0);
  const glowStyle = useAnimatedStyle(() => ({ opacity: glow.get() }));

  // A gesture that never activates cancels no other, and still reports each finger that comes
  // down. A button would drop a finger that overlaps the last one on the same key.
  const touches = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`key-${name}`)
        .manualActivation(true)
        .runOnJS(true)
        .onTouchesDown(({ changedTouches }) => {
          changedTouches.forEach(() => fingerDown(name));
          glow.set(1);
        })
        .onFinalize(() => {
          fingerUp(name);
          glow.set(withTiming(0, FADE));
        }),
    [name, glow],
  );

  const isDigit = name !== "clear" && name !== "backspace";
  return (
    <GestureDetector gesture={touches}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={isDigit ? name : t(`dial.${name}`)}
        testID={`key-${name}`}
        style={styles.target}
        {...touchlessActivation(() => activateKey(name))}
      >
        <View style={[styles.face, isDigit && styles.filled]}>
          <Animated.View style={[styles.glow, glowStyle]} />
          {isDigit && (
            <Text digits size="key">
              {name}
            </Text>
          )}
          {name === "clear" && (
            <FittedText box={CLEAR_BOX} size="label" tone="muted">
              {t("dial.clear")}
            </FittedText>
          )}
          {name === "backspace" && (
            <View>
              <Icon name="backspace" size={26} />
            </View>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  // The gap between keys is painted inside the target, so every point belongs to a key.
  target: { flex: 1, padding: space.xs },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    pointerEvents: "none",
  },
  filled: { backgroundColor: colors.well },
  glow: { ...StyleSheet.absoluteFill, borderRadius: radius.md, backgroundColor: colors.hairline },
}));
