import { memo, useDeferredValue, useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { CallMessage } from "@/calling/call-message";
import { useCallProblem } from "@/calling/calls";
import { useDirectory } from "@/store/app-store";
import { isListEmpty } from "@/store/directory";
import { CapTextScale, themedStyles } from "@/ui/appearance";
import { clamp } from "@/ui/fit";
import { follow } from "@/ui/live/look";
import { Pane } from "@/ui/live/pane";
import { PINNED_SCALE } from "@/ui/theme";
import { dialer, useDial } from "./input/dial-store";
import type { DialLayout } from "./layout";
import { CodeDisplay } from "./pad/code-display";
import { CodeList } from "./results/code-list";
import { EmptyDial } from "./results/empty-dial";
import { Matches } from "./results/matches";
import { measureRows } from "./results/metrics";
import type { Labels } from "./use-labels";

// The plea for permission leaves this much, for the last call's name and its first note.
const LEAST_RESULTS = 36;
const ROOM_FOR_STACKED_MESSAGE = 260;

const WITHOUT_CODE = follow(dialer.state, ({ code }) => ({ isConcealed: code !== "" }));

interface ReadoutProps {
  layout: DialLayout;
  labels: Labels;
}

/** Everything that answers the keys: the results, a call's message and the code display. */
export const Readout = memo(function Readout({ layout, labels }: ReadoutProps) {
  const styles = useStyles();
  const metrics = useMemo(() => measureRows(layout), [layout]);
  const isEmpty = useDirectory(isListEmpty);
  const problem = useCallProblem();
  const [messageHeight, setMessageHeight] = useState(0);

  // With no code to show, the display lends its room where results have none to spare.
  const wouldLend = problem ? layout.isTight || metrics.isNarrow : layout.isTight && isEmpty;
  const isLent = useDial(({ code }) => wouldLend && code === "");
  const height = metrics.height - (problem ? messageHeight : 0);
  // The keys come first at start-up.
  const isStarted = useDeferredValue(true, false);
  const atRest = {
    metrics,
    height: Math.max(LEAST_RESULTS, height + (wouldLend ? layout.codeHeight : 0)),
  };
  const messageScale = clamp(layout.resultsHeight / ROOM_FOR_STACKED_MESSAGE, 1, PINNED_SCALE);
  return (
    <>
      <View style={[styles.fill, isLent && styles.lent]}>
        <View style={[styles.fill, problem?.kind === "denied" && styles.kept]}>
          <Matches labels={labels} metrics={metrics} height={height} />
          <Pane live={WITHOUT_CODE}>
            {isEmpty && <EmptyDial {...atRest} />}
            {!isEmpty && isStarted && <CodeList {...atRest} hasCounter={!wouldLend} />}
          </Pane>
        </View>
        {problem && (
          <ScrollView
            style={styles.message}
            onLayout={({ nativeEvent }) => setMessageHeight(nativeEvent.layout.height)}
          >
            <CapTextScale at={metrics.isNarrow ? 0.9 : messageScale}>
              <CallMessage problem={problem} isLow={messageScale === 1 && !metrics.isNarrow} />
            </CapTextScale>
          </ScrollView>
        )}
      </View>
      <CodeDisplay width={layout.width} height={isLent ? 0 : layout.codeHeight} />
    </>
  );
});

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  // With no display between them, the message's button, which calls, stays away from the keys.
  lent: { flexDirection: "column-reverse" },
  kept: { minHeight: LEAST_RESULTS },
  message: { flexGrow: 0, borderTopColor: colors.hairline, borderTopWidth: 1 },
}));
