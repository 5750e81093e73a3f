import { useLayoutEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useCallProblem } from "@/calling/calls";
import { useDial } from "./dial-store";
import type { DialLayout } from "./layout";
import { Notices } from "./notices";
import { Results } from "./results";

interface UpperAreaProps {
  layout: DialLayout;
}

/** Results, with notices growing up from below. In a tight room they scroll together, notices first. */
export function UpperArea({ layout }: UpperAreaProps) {
  const scroller = useRef<ScrollView>(null);
  const code = useDial((dial) => dial.code);
  const problem = useCallProblem();
  const isScrolled = useRef(false);

  useLayoutEffect(() => {
    // Scrolling forces a layout, which a keystroke should pay for only when it must.
    if (isScrolled.current) scroller.current?.scrollTo({ y: 0, animated: false });
    isScrolled.current = false;
  }, [code, problem]);

  const notices = <Notices layout={layout} />;
  return (
    <View style={layout.scrolls ? { height: layout.upperHeight } : styles.fill}>
      <ScrollView
        ref={scroller}
        nestedScrollEnabled
        scrollEventThrottle={100}
        onScroll={() => (isScrolled.current = true)}
        style={styles.fill}
        contentContainerStyle={styles.results}
      >
        {layout.isTight && notices}
        <Results layout={layout} />
      </ScrollView>
      {!layout.isTight && <ScrollView style={styles.notices}>{notices}</ScrollView>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  results: { flexGrow: 1 },
  notices: { flexGrow: 0 },
});
