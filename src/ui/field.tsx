import { useId, useState, type Ref } from "react";
import { Platform, TextInput, View, type TextInputProps } from "react-native";
import { themedStyles, useColors } from "./appearance";
import { Message } from "./message";
import { Text, useTypography } from "./text";
import { radius, space, TARGET } from "./theme";

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Otherwise the label is only spoken. */
  showsLabel?: boolean;
  digits?: boolean;
  error?: string | null;
}

// TalkBack drops a filled box's own label. It reads a text that labels the box, unless that is hidden.
const NEEDS_LABEL_TEXT = Platform.OS === "android";

/** A text box with its error below it. */
export function Input({
  label,
  showsLabel,
  digits,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const typography = useTypography({ digits });
  const labelId = useId();
  const errorId = useId();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {(showsLabel || NEEDS_LABEL_TEXT) && (
        <Text
          id={labelId}
          aria-hidden={!NEEDS_LABEL_TEXT}
          size="label"
          weight="medium"
          tone="muted"
          style={!showsLabel && styles.unseen}
        >
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-labelledby={NEEDS_LABEL_TEXT ? labelId : undefined}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        allowFontScaling={false}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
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
  return <Input showsLabel {...props} />;
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  unseen: { position: "absolute", width: 1, height: 1, color: "transparent" },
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
