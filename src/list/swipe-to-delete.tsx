import { useEffect, useMemo, useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { themedStyles } from "@/ui/appearance";
import { FittedText } from "@/ui/fitted-text";
import { space, TARGET } from "@/ui/theme";
import { Touchable } from "@/ui/touchable";

const REVEAL = 120;
const LABEL_BOX = { width: REVEAL - space.lg, height: TARGET };
const SLIDE = { duration: 150 };

interface SwipeToDeleteProps extends PropsWithChildren {
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onDelete(): void;
}

/**
 * Slides its row left to reveal Delete, which exists only while it can be seen. Gesture-handler's
 * swipeable row keeps its open state to itself, where this row is refilled with other entries and
 * must follow a prop. Its extra views and gestures also make List a third slower to open.
 */
export function SwipeToDelete({ isOpen, onOpenChange, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isDragging, setDragging] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    const rest = isOpen ? -REVEAL : 0;
    if (!isDragging && offset.get() !== rest) offset.set(withTiming(rest, SLIDE));
  }, [isOpen, isDragging, offset]);

  const pan = useMemo(() => {
    function settle(staysOpen: boolean): void {
      onOpenChange(staysOpen);
      setDragging(false);
    }
    return Gesture.Pan()
      .activeOffsetX([-12, 12])
      .failOffsetY([-12, 12])
      .onStart(() => scheduleOnRN(setDragging, true))
      .onChange(({ changeX }) => offset.set(Math.min(0, Math.max(-REVEAL, offset.get() + changeX))))
      .onEnd(() => scheduleOnRN(settle, offset.get() < -REVEAL / 3));
  }, [offset, onOpenChange]);

  return (
    <View style={styles.track}>
      {(isOpen || isDragging) && (
        <Touchable onPress={onDelete} style={styles.delete}>
          <FittedText box={LABEL_BOX} size="label" weight="medium" tone="onDanger">
            {t("common.delete")}
          </FittedText>
        </Touchable>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.row, slide]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { overflow: "hidden" },
  row: { backgroundColor: colors.page },
  delete: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: REVEAL,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.danger,
  },
}));
