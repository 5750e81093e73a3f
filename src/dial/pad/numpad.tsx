import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { KeyName } from "@/dial/input/typed-code";
import { leftToRight } from "@/ui/direction";
import type { Box } from "@/ui/fit";
import { Key } from "./key";

const ROWS: KeyName[][] = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["clear", "0", "backspace"],
];

interface NumpadProps {
  keySize: Box;
}

export const Numpad = memo(function Numpad({ keySize }: NumpadProps) {
  return (
    <View style={styles.pad}>
      {ROWS.map((row) => (
        <View key={row[0]} style={[styles.row, leftToRight]}>
          {row.map((name) => (
            <Key key={name} name={name} size={keySize} />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { alignSelf: "center" },
  row: { flexDirection: "row" },
});
