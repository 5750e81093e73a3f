import { useLayoutEffect, useRef, useState, type PropsWithChildren } from "react";

import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import { dialer } from "@/dial/input/dial-store";
import { countHidden, type Arrangement } from "./arrange";
import type { RowMetrics } from "./metrics";
import { MoreRows } from "./more-rows";

interface MatchScrollerProps extends PropsWithChildren {
  code: string;
  plan: Arrangement;
  metrics: RowMetrics;
}

/** Starts at the top for each code, and says how many rows are still below the edge. */
export function MatchScroller({ code, plan, metrics, children }: MatchScrollerProps) {
  const scroller = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  const [offset, setOffset] = useState(0);

  useLayoutEffect(() => {
    // Scrolling forces a layout, which a keystroke should pay for only when it must.
    if (isScrolled.current) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [code]);

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    isScrolled.current = nativeEvent.contentOffset.y !== 0;
    setOffset(nativeEvent.contentOffset.y);
    dialer.send({ kind: "scroll" });
  }

  const { rowTops, viewHeight } = plan;
  const hasCounter = countHidden(rowTops, viewHeight, metrics.rowHeight) > 0;
  const total = countHidden(rowTops, offset + viewHeight, metrics.rowHeight);

  return (
    <>
      <ScrollView
        ref={scroller}
        testID="matches"
        scrollEventThrottle={16}
        alwaysBounceVertical={false}
        onScroll={follow}
        contentContainerStyle={styles.content}
        style={styles.scroller}
      >
        {children}
      </ScrollView>
      {hasCounter && <MoreRows total={total} metrics={metrics} />}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1 },
});
