import { useTranslation } from "react-i18next";
import type { SpeedDial } from "@/model/records";
import { Button } from "@/ui/button";
import { radius } from "@/ui/theme";
import { CallMessage } from "./call-message";
import { calls, useCallProblem } from "./calls";

const SHAPE = { minHeight: 56, borderRadius: radius.lg, userSelect: "none" } as const;

interface CallEntryButtonProps {
  entry: SpeedDial;
}

/** Calls one entry, and shows under itself what went wrong with a call to it. */
export function CallEntryButton({ entry }: CallEntryButtonProps) {
  const { t } = useTranslation();
  const problem = useCallProblem(entry.id);
  return (
    <>
      <Button
        testID="call-entry"
        variant="filled"
        icon="call"
        label={t("common.call")}
        subject={entry}
        onPress={() => void calls.call(entry)}
        style={SHAPE}
      />
      {problem && <CallMessage problem={problem} />}
    </>
  );
}
