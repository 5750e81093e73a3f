import { memo, useEffect, useMemo, useRef, useState } from "react";
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { useStore } from "zustand";
import { calls } from "@/calling/calls";
import { dialer } from "@/dial/input/dial-store";
import { longestCodeLength, inListOrder, type CodeIndex } from "@/model/code-index";
import type { SpeedDial } from "@/model/records";
import { useDirectory, useEntry } from "@/store/app-store";
import { READABLE_SHARE } from "./arrange";
import { CodeCell, countColumns } from "./code-cell";
import { LastCall } from "./last-call";
import type { RowMetrics } from "./metrics";
import { MoreRows } from "./more-rows";

// More than any window shows. Sorting only these keeps a long list from slowing the start.
const FIRST_CODES = 100;

function firstInListOrder(index: CodeIndex): readonly SpeedDial[] {
  const heads = index.map((shelf) => ({ ...shelf, entries: shelf.entries.slice(0, FIRST_CODES) }));
  return inListOrder(heads).slice(0, FIRST_CODES);
}

interface CodeListProps {
  metrics: RowMetrics;
  height: number;
  hasCounter: boolean;
}

/** With no code typed: the last call, then every code with its name. */
export const CodeList = memo(function CodeList({ metrics, height, hasCounter }: CodeListProps) {
  const list = useRef<FlatList<SpeedDial>>(null);
  const index = useDirectory((directory) => directory.index);
  const total = useDirectory((directory) => directory.entries.size);
  const lastCall = useStore(calls.state, (state) => state.lastCall);
  const lastCalled = useEntry(lastCall?.id ?? null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const isScrolled = offset > 0;
  const entries = useMemo(
    () => (isScrolled ? inListOrder(index) : firstInListOrder(index)),
    [index, isScrolled],
  );

  useEffect(() => {
    if (lastCall) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastCall]);

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setOffset(nativeEvent.contentOffset.y);
    dialer.send({ kind: "scroll" });
  }

  const { rowHeight } = metrics;
  const viewHeight = hasCounter ? height - metrics.counterHeight : height;
  const longestCode = longestCodeLength(index);
  const columns = countColumns(longestCode, metrics);
  const cell = { longestCode, width: metrics.width / columns, metrics };

  function countBelow(edge: number): number {
    const rows = Math.floor((edge - headerHeight) / rowHeight + 1 - READABLE_SHARE);
    return total - Math.max(0, rows) * columns;
  }

  const header = (
    <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
      {lastCalled && <LastCall entry={lastCalled} height={viewHeight} metrics={metrics} />}
    </View>
  );
  return (
    <>
      <FlatList
        // A list cannot change its number of columns.
        key={columns}
        ref={list}
        testID="codes"
        data={entries}
        numColumns={columns}
        renderItem={({ item }) => <CodeCell entry={item} {...cell} />}
        getItemLayout={(_, row) => ({
          index: row,
          length: rowHeight,
          offset: headerHeight + row * rowHeight,
        })}
        initialNumToRender={Math.ceil(metrics.height / rowHeight)}
        windowSize={Math.max(2, Math.ceil((12 * rowHeight) / metrics.height))}
        scrollEventThrottle={32}
        alwaysBounceVertical={false}
        onScroll={follow}
        ListHeaderComponent={header}
      />
      {hasCounter && countBelow(height) > 0 && (
        <MoreRows total={countBelow(offset + viewHeight)} metrics={metrics} />
      )}
    </>
  );
});
