import type { PropsWithChildren } from "react";
import { ActivityIndicator, View } from "react-native";
import { themedStyles, useColors } from "./appearance";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { radius, space, type Tone } from "./theme";
import { Touchable, type TouchableProps } from "./touchable";

const LABEL_TONES = {
  filled: "onAccent",
  outlined: "text",
  link: "accent",
  danger: "onDanger",
} satisfies Record<string, Tone>;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  pending?: boolean;
}

export function Button({
  label,
  variant = "outlined",
  icon,
  pending,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const tone = LABEL_TONES[variant];
  return (
    // Without a label, TalkBack goes on reading a button that was once pending as just "busy".
    <Touchable
      aria-label={label}
      aria-busy={pending}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      <View style={[styles.face, pending && styles.unseen]}>
        {icon && <Icon name={icon} tone={tone} />}
        <Text size="label" weight="medium" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
      {pending && <ActivityIndicator aria-hidden color={colors[tone]} style={styles.spinner} />}
    </Touchable>
  );
}

interface IconButtonProps extends Pick<TouchableProps, "onPress" | "testID" | "style"> {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconOnly, style]} {...props}>
      <Icon name={icon} />
    </Touchable>
  );
}

/** Buttons side by side, or stacked when their labels need the room. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View style={useStyles().row}>{children}</View>;
}

export const shareRow = { flexGrow: 1, flexShrink: 1, minWidth: "40%" } as const;

const useStyles = themedStyles((colors) => ({
  button: {
    justifyContent: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  link: {},
  danger: { backgroundColor: colors.danger },
  face: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.sm },
  label: { flexShrink: 1, textAlign: "center" },
  unseen: { opacity: 0 },
  spinner: { position: "absolute", alignSelf: "center" },
  iconOnly: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
}));
