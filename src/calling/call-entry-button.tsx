import { useTranslation } from "react-i18next";
import type { SpeedDial } from "@/model/records";
import { themedStyles } from "@/ui/appearance";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { radius, space } from "@/ui/theme";
import { FingerTarget, whenTapped } from "@/ui/touch/finger-target";
import { CallMessage } from "./call-message";
import { calls, useCallProblem } from "./calls";

interface CallEntryButtonProps {
  entry: SpeedDial;
}

/** Calls one entry, and shows under itself what went wrong with a call to it. */
export function CallEntryButton({ entry }: CallEntryButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const problem = useCallProblem(entry.id);
  return (
    <>
      <FingerTarget
        kind="row"
        testID="call-entry"
        subject={entry}
        style={styles.button}
        {...whenTapped(() => void calls.call(entry))}
      >
        <Icon name="call" tone="onAccent" />
        <Text weight="medium" tone="onAccent">
          {t("common.call")}
        </Text>
      </FingerTarget>
      {problem && <CallMessage problem={problem} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    backgroundColor: colors.accent,
    borderRadius: radius.lg,
  },
}));
