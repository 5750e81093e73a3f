import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CapTextScale, themedStyles, useTextScale } from "@/ui/appearance";
import { emWidth } from "@/ui/fit";
import { FittedText } from "@/ui/fitted-text";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { radius, space, typeSize } from "@/ui/theme";
import { Touchable } from "@/ui/touchable";
import { useSteadyTap } from "@/ui/use-steady-tap";
import { callFromDial, useDial } from "./dial-store";
import { CALL_HEIGHT } from "./layout";

const BORDER = 2;
const ICON_SIZE = 22;
const BADGE_SCALE = 1.2;
// Margins, borders, padding, the icon, the gaps and the badge's own edges.
const FRAME_WIDTH =
  2 * (space.lg + BORDER + space.md) + ICON_SIZE + 2 * space.sm + 2 * (space.sm + 1);

interface CallButtonProps {
  width: number;
}

/** Exact is filled and Closest is outlined, so they differ without colour too. */
export function CallButton({ width }: CallButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useDial((dial) => dial.matches[0]);
  const tap = useSteadyTap(top?.entry, callFromDial);

  const kind = top?.kind ?? "exact";
  const isClosest = kind === "closest";
  const badge = top ? t(`dial.${kind}`) : "";
  const badgeWidth = emWidth(badge) * typeSize.caption * Math.min(useTextScale(), BADGE_SCALE);
  const nameBox = {
    width: width - FRAME_WIDTH - badgeWidth,
    height: CALL_HEIGHT - 2 * BORDER - space.xs,
  };
  const tone = isClosest ? "warning" : "onAccent";

  return (
    <Touchable
      testID="call-button"
      disabled={!top}
      aria-label={top ? t(`dial.${kind}Label`, { name: top.entry.name }) : t("common.call")}
      style={[styles.button, isClosest && styles.closest]}
      {...tap}
    >
      <CapTextScale at={1}>
        <Icon name="call" tone={tone} size={ICON_SIZE} />
      </CapTextScale>
      <CapTextScale at={1.4}>
        <FittedText box={nameBox} size="title" tone={isClosest ? "text" : tone} style={styles.name}>
          {top ? top.entry.name : t("common.call")}
        </FittedText>
      </CapTextScale>
      {top && (
        <View style={[styles.badge, isClosest && styles.closestBadge]}>
          <CapTextScale at={BADGE_SCALE}>
            <Text size="caption" weight="medium" tone={tone}>
              {badge}
            </Text>
          </CapTextScale>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    height: CALL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.accent,
    borderColor: colors.accent,
    borderWidth: BORDER,
    borderRadius: radius.lg,
    userSelect: "none",
  },
  closest: { backgroundColor: colors.page, borderColor: colors.warning },
  name: { flex: 1, textAlign: "left" },
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderColor: colors.onAccent,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  closestBadge: { borderColor: colors.warning, borderStyle: "dashed" },
}));
