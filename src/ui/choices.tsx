import { StyleSheet, View } from "react-native";
import { Card, rowPadding } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";
import { space } from "./theme";
import { Touchable } from "./touchable";

interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoicesProps<Value> {
  label: string;
  choices: Choice<Value>[];
  chosen: Value;
  onChoose(value: Value): void;
}

export function Choices<Value extends string>({
  label,
  choices,
  chosen,
  onChoose,
}: ChoicesProps<Value>) {
  return (
    <Card role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Touchable
          key={choice.value}
          role="radio"
          aria-checked={choice.value === chosen}
          onPress={() => onChoose(choice.value)}
          style={styles.row}
        >
          <Text style={styles.label}>{choice.label}</Text>
          <View style={choice.value !== chosen && styles.unseen}>
            <Icon name="chosen" tone="accent" />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { ...rowPadding, flexDirection: "row", alignItems: "center", gap: space.sm },
  label: { flex: 1 },
  unseen: { opacity: 0 },
});
