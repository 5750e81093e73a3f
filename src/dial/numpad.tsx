import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { CapTextScale } from "@/ui/appearance";
import { leftToRight } from "@/ui/direction";
import { PINNED_SCALE, space } from "@/ui/theme";
import { Key } from "./key";
import type { KeyName } from "./typed-code";

const ROWS: KeyName[][] = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["clear", "0", "backspace"],
];

interface NumpadProps {
  keyHeight: number;
}

export const Numpad = memo(function Numpad({ keyHeight }: NumpadProps) {
  return (
    <CapTextScale at={PINNED_SCALE}>
      {ROWS.map((row) => (
        <View key={row[0]} style={[styles.row, leftToRight, { height: keyHeight }]}>
          {row.map((name) => (
            <Key key={name} name={name} />
          ))}
        </View>
      ))}
    </CapTextScale>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: space.md },
});
