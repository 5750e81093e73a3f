import { useId, useState, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { themedStyles, useColors } from "./appearance";
import { Message } from "./message";
import { Text, useTypography } from "./text";
import { radius, space, TARGET } from "./theme";

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  digits?: boolean;
  error?: string | null;
}

/** A text box with its error below it. The label is only spoken. */
export function Input({ label, digits, error, style, onFocus, ...props }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const typography = useTypography({ digits });
  const errorId = useId();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        allowFontScaling={false}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        style={[
          typography,
          styles.input,
          props.multiline ? styles.multiline : styles.singleLine,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
      {error ? <Message id={errorId}>{error}</Message> : null}
    </View>
  );
}

export function Field(props: InputProps) {
  return (
    <View style={useStyles().field}>
      <Text aria-hidden size="label" weight="medium" tone="muted">
        {props.label}
      </Text>
      <Input {...props} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  input: {
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.well,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: radius.sm,
    outlineColor: colors.accent,
  },
  // iOS sets one-line text too low when it has a line height.
  singleLine: { lineHeight: undefined },
  multiline: { minHeight: 72, maxHeight: 200, textAlignVertical: "top" },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
