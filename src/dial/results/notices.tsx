import { router } from "expo-router";
import type { TFunction } from "i18next";
import { View } from "react-native";
import { aimingAt } from "@/dial/input/dial-store";
import type { DialState } from "@/dial/input/dialer";
import { themedStyles } from "@/ui/appearance";
import { fitText, type Box } from "@/ui/fit";
import { Text } from "@/ui/text";
import { space, type Tone } from "@/ui/theme";
import { FingerTarget, whenTapped } from "@/ui/touch/finger-target";
import type { FingerListener } from "@/ui/touch/fingers";
import { dialing } from "./emergency-button";

interface Notice {
  testID: string;
  label: string;
  tone: Tone;
  listener: FingerListener;
}

/** Two places: what else the digits may mean, and the offer to create the code. */
type NoticePair = [Notice | null, Notice | null];

const DEAF = whenTapped(() => {});

export function noticesFor(t: TFunction, dial: DialState, isEmergency: boolean): NoticePair {
  const { code, matches, slip } = dial;
  if (code === "") return [null, null];
  if (matches[0]?.kind === "exact") {
    if (!isEmergency) return [null, null];
    const label = t("dial.emergencyLabel", { number: code });
    return [{ testID: "open-dialer", label, tone: "danger", listener: dialing(code) }, null];
  }
  return [
    slip && {
      testID: "slip-offer",
      label: t("dial.slip", { code: slip.code, name: shortName(slip.name) }),
      tone: "accent",
      listener: aimingAt(() => ({ kind: "pick", code: slip.code })),
    },
    {
      testID: "create-offer",
      label: t("dial.create", { code }),
      tone: "accent",
      listener: whenTapped(() => router.navigate({ pathname: "/edit", params: { code } })),
    },
  ];
}

function shortName(name: string): string {
  return name.replace(/^(.{24}).{2,}$/u, "$1…");
}

interface NoticesProps {
  notices: NoticePair;
  box: Box;
  textSize: number;
}

/** Both places stay mounted, so that a keystroke only changes their words. */
export function Notices({ notices, box, textSize }: NoticesProps) {
  const styles = useStyles();
  const textBox = { width: box.width - space.sm, height: box.height };
  const size = Math.min(
    ...notices.map((notice) => fitText(notice?.label ?? "", textBox, textSize).size),
  );
  return (
    <View style={styles.notices}>
      {notices.map((notice, place) => (
        <FingerTarget
          key={place}
          kind="row"
          isHidden={!notice}
          testID={notice?.testID}
          subject={notice?.testID}
          frameStyle={box}
          style={styles.notice}
          {...(notice?.listener ?? DEAF)}
        >
          <Text size={size} weight="medium" tone={notice?.tone} style={styles.label}>
            {notice?.label}
          </Text>
        </FingerTarget>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notices: { flexDirection: "row", flexWrap: "wrap" },
  notice: {
    height: "100%",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  label: { textAlign: "center" },
}));
