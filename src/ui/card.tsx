import { Children, type PropsWithChildren } from "react";
import { View, type ViewProps } from "react-native";
import { themedStyles } from "./appearance";
import { radius, space } from "./theme";

/** Related rows in one border, with hairlines between them. */
export function Card({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {Children.toArray(children).map((row, position) => (
        <View key={position} style={position > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

export const rowPadding = { paddingHorizontal: space.lg, paddingVertical: space.md };

export function CardRow({ children }: PropsWithChildren) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  divided: { borderTopColor: colors.hairline, borderTopWidth: 1 },
  row: { ...rowPadding, gap: space.sm },
}));
