import { StyleSheet, View } from "react-native";
import { rowPadding } from "./card";
import { Text } from "./text";
import { space } from "./theme";

interface ValueRowProps {
  label: string;
  value: string;
  digits?: boolean;
}

/** A label with its value beside it, or below it when they do not fit on one line. */
export function ValueRow({ label, value, digits }: ValueRowProps) {
  return (
    <View style={styles.row}>
      <Text size="label" tone="muted" style={styles.part}>
        {label}
      </Text>
      <Text selectable digits={digits} style={styles.part}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...rowPadding,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.lg,
  },
  part: { maxWidth: "100%" },
});
