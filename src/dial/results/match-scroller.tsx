import { useEffect, useRef, useState, type PropsWithChildren } from "react";
import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import { useStore } from "zustand";
import { dialer } from "@/dial/input/dial-store";
import { countHidden } from "./arrange";
import { MoreRows } from "./more-rows";
import type { PartProps } from "./top-match";

/** Starts at the top for each code, and says how many rows are still below the edge. */
export function MatchScroller({ answers, metrics, children }: PropsWithChildren<PartProps>) {
  const scroller = useRef<ScrollView>(null);
  const [offset, setOffset] = useState(0);
  const isScrolled = offset !== 0;
  const total = useStore(answers.state, ({ now, settled: { plan } }) => {
    if (now.code === "" || countHidden(plan.rowTops, plan.viewHeight, metrics.rowHeight) === 0)
      return null;
    return countHidden(plan.rowTops, offset + plan.viewHeight, metrics.rowHeight);
  });

  useEffect(
    // Scrolling forces a layout, which a keystroke should pay for only when it must.
    () =>
      dialer.state.subscribe(
        () => isScrolled && scroller.current?.scrollTo({ y: 0, animated: false }),
      ),
    [isScrolled],
  );

  function track({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setOffset(nativeEvent.contentOffset.y);
    dialer.send({ kind: "scroll" });
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        testID="matches"
        scrollEventThrottle={16}
        alwaysBounceVertical={false}
        onScroll={track}
        contentContainerStyle={styles.content}
        style={styles.scroller}
      >
        {children}
      </ScrollView>
      {total !== null && <MoreRows total={total} metrics={metrics} />}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1 },
});
