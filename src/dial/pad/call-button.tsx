import { memo } from "react";
import { aimingAt, dialer } from "@/dial/input/dial-store";
import type { DialLayout } from "@/dial/layout";
import type { Labels } from "@/dial/use-labels";
import { remembered } from "@/model/remembered";
import { themedStyles, useColors } from "@/ui/appearance";
import { snugLine } from "@/ui/fit";
import { Icon } from "@/ui/icon";
import { LiveText, LiveView } from "@/ui/live/live";
import { follow, type Look } from "@/ui/live/look";
import { radius, space, typeSize } from "@/ui/theme";
import { FingerTarget } from "@/ui/touch/finger-target";
import { CALL_BORDER, CALL_ICON, fitCallFace } from "./call-face";

const TONES = {
  exact: { name: "onAccent", icon: "onAccent", edge: "accent" },
  closest: { name: "text", icon: "warning", edge: "warning" },
  none: { name: "muted", icon: "muted", edge: "hairline" },
} as const;
const KINDS = ["exact", "closest", "none"] as const;

const TOP_MATCH = aimingAt(() => ({ kind: "topMatch" }));

interface CallButtonProps {
  layout: DialLayout;
  labels: Labels;
}

/** Exact is filled and Closest is outlined, so they differ without colour too. */
export const CallButton = memo(function CallButton({ layout, labels }: CallButtonProps) {
  const styles = useStyles();
  const colors = useColors();

  function ofTop(select: (kind: keyof typeof TONES, name: string) => Look) {
    return follow(dialer.state, ({ matches }) =>
      select(matches[0]?.kind ?? "none", matches[0]?.entry.name ?? labels.call),
    );
  }
  const fits = new Map<string, ReturnType<typeof fitCallFace>>();
  function fit(name: string) {
    return remembered(fits, name, () => fitCallFace(name, layout.call, layout.textScale));
  }

  const face = ofTop((kind, name) => ({
    label: kind === "none" ? name : labels[kind]({ name }),
    isDisabled: kind === "none",
    backgroundColor: kind === "exact" ? colors.accent : "transparent",
    borderColor: colors[TONES[kind].edge],
    borderWidth: kind === "none" ? 1 : CALL_BORDER,
    paddingInline: fit(name).padding,
  }));
  const words = ofTop((kind, text) => {
    const { size, lines } = fit(text);
    return {
      text,
      lines,
      fontSize: size,
      lineHeight: snugLine(size),
      color: colors[TONES[kind].name],
    };
  });
  const badge = ofTop((kind) => ({
    isGone: kind === "none",
    borderColor: colors[TONES[kind].edge],
    // Android keeps a dashed border when its style is merely removed.
    borderStyle: kind === "closest" ? "dashed" : "solid",
  }));

  return (
    <FingerTarget
      kind="button"
      testID="call-button"
      live={face}
      frameStyle={{ ...layout.call, marginVertical: layout.callMargin, alignSelf: "center" }}
      style={styles.button}
      {...TOP_MATCH}
    >
      {KINDS.map((own) => (
        <LiveView
          key={own}
          live={ofTop((kind, name) => ({ isGone: kind !== own || !fit(name).hasIcon }))}
        >
          <Icon isFixed name="call" tone={TONES[own].icon} size={CALL_ICON} />
        </LiveView>
      ))}
      <LiveText live={words} numberOfLines={2} style={styles.name} />
      <LiveView live={badge} style={styles.badge}>
        <LiveText
          live={ofTop((kind) => ({ text: labels.badges[kind], color: colors[TONES[kind].edge] }))}
          size={layout.textScale > 1 ? typeSize.label : typeSize.caption}
          weight="medium"
        />
      </LiveView>
    </FingerTarget>
  );
});

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    borderRadius: radius.lg,
  },
  name: { flex: 1, textAlign: "left" },
  badge: {
    position: "absolute",
    bottom: "100%",
    end: space.md,
    marginBottom: -2,
    paddingHorizontal: space.sm,
    backgroundColor: colors.page,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
}));
