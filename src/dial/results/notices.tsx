import { router } from "expo-router";
import { View } from "react-native";
import { aimingAt } from "@/dial/input/dial-store";
import { themedStyles, useColors } from "@/ui/appearance";
import { snugLine } from "@/ui/fit";
import { LiveText } from "@/ui/live/live";
import { follow, GONE, type Look } from "@/ui/live/look";
import { space } from "@/ui/theme";
import { FingerTarget, whenTapped } from "@/ui/touch/finger-target";
import type { FingerListener } from "@/ui/touch/fingers";
import type { Offers } from "./offers";
import type { Answers } from "./use-answers";

interface NoticesProps {
  answers: Answers;
}

interface NoticeProps extends NoticesProps, FingerListener {
  select: (offers: Offers) => Pick<Look, "testID" | "text" | "color">;
}

function Notice({ answers, select, ...listener }: NoticeProps) {
  const styles = useStyles();
  const face = follow(answers.state, ({ now }) => {
    const { testID, text } = select(now.offers);
    return text ? { testID, ...now.plan.notice } : GONE;
  });
  const words = follow(answers.state, ({ now }) => {
    const { text, color } = select(now.offers);
    const fontSize = now.plan.noticeSize;
    return { text, color, fontSize, lineHeight: snugLine(fontSize) };
  });
  return (
    <FingerTarget kind="row" live={face} style={styles.notice} {...listener}>
      <LiveText live={words} weight="medium" tone="accent" style={styles.label} />
    </FingerTarget>
  );
}

export function Notices({ answers }: NoticesProps) {
  const styles = useStyles();
  const colors = useColors();

  function create(): void {
    const { code } = answers.state.getState().now;
    if (code !== "") router.navigate({ pathname: "/edit", params: { code } });
  }

  return (
    <View style={styles.notices}>
      <Notice
        answers={answers}
        select={({ other }) =>
          other ? { testID: other.testID, text: other.label, color: colors[other.tone] } : {}
        }
        {...aimingAt(({ at }) => answers.drawnAt(at)?.offers.other?.target ?? null)}
      />
      <Notice
        answers={answers}
        select={(offers) => ({ testID: "create-offer", text: offers.create })}
        {...whenTapped(create)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notices: { flexDirection: "row", flexWrap: "wrap" },
  notice: {
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
  },
  label: { textAlign: "center" },
}));
