import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { aimingAt, useDial } from "@/dial/input/dial-store";
import type { DialLayout } from "@/dial/layout";
import type { MatchResult } from "@/dial/matching/find-matches";
import { CapTextScale, themedStyles, useTextScale } from "@/ui/appearance";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { radius, space, typeSize } from "@/ui/theme";
import { FingerTarget } from "@/ui/touch/finger-target";
import { CALL_BORDER, CALL_ICON, fitCallFace } from "./call-face";

const TONES = {
  exact: { name: "onAccent", icon: "onAccent", badge: "accent" },
  closest: { name: "text", icon: "warning", badge: "warning" },
  none: { name: "muted", icon: "muted", badge: "muted" },
} as const;

const TOP_MATCH = aimingAt(() => ({ kind: "topMatch" }));

interface BadgeProps {
  kind: MatchResult["kind"] | "none";
}

const Badge = memo(function Badge({ kind }: BadgeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useTextScale() > 1 ? typeSize.label : typeSize.caption;
  return (
    <View style={[styles.badge, styles[`${kind}Badge`]]}>
      <Text size={size} weight="medium" tone={TONES[kind].badge}>
        {kind === "none" ? "" : t(`dial.${kind}`)}
      </Text>
    </View>
  );
});

interface CallButtonProps {
  layout: DialLayout;
}

/** Exact is filled and Closest is outlined, so they differ without colour too. */
export const CallButton = memo(function CallButton({ layout }: CallButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const kind = useDial((dial) => dial.matches[0]?.kind ?? "none");
  const name = useDial((dial) => dial.matches[0]?.entry.name) ?? t("common.call");
  const { size, lines, hasIcon } = fitCallFace(name, layout.call, layout.textScale);

  return (
    <FingerTarget
      kind="button"
      testID="call-button"
      aria-disabled={kind === "none"}
      aria-label={kind === "none" ? name : t(`dial.${kind}Label`, { name })}
      frameStyle={{ ...layout.call, marginVertical: layout.callMargin, alignSelf: "center" }}
      style={[styles.button, styles[kind], hasIcon && styles.roomy]}
      {...TOP_MATCH}
    >
      <View style={!hasIcon && styles.dropped}>
        <CapTextScale at={1}>
          <Icon name="call" tone={TONES[kind].icon} size={CALL_ICON} />
        </CapTextScale>
      </View>
      <Text size={size} numberOfLines={lines} tone={TONES[kind].name} style={styles.name}>
        {name}
      </Text>
      <Badge kind={kind} />
    </FingerTarget>
  );
});

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.sm,
    borderWidth: CALL_BORDER,
    borderRadius: radius.lg,
  },
  roomy: { paddingHorizontal: space.lg },
  dropped: { display: "none" },
  exact: { backgroundColor: colors.accent, borderColor: colors.accent },
  closest: { borderColor: colors.warning },
  none: { borderColor: colors.hairline, borderWidth: 1 },
  name: { flex: 1, textAlign: "left" },
  badge: {
    position: "absolute",
    bottom: "100%",
    end: space.md,
    marginBottom: -5,
    paddingHorizontal: space.sm,
    backgroundColor: colors.page,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  // Android keeps a dashed border when its style is merely removed.
  exactBadge: { borderColor: colors.accent, borderStyle: "solid" },
  closestBadge: { borderColor: colors.warning, borderStyle: "dashed" },
  noneBadge: { display: "none" },
}));
