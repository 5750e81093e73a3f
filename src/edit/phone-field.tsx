import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type LayoutChangeEvent, type LayoutRectangle } from "react-native";
import { deviceRegions } from "@/calling/device-regions";
import { Button } from "@/ui/button";
import { Field } from "@/ui/field";
import { countLines } from "@/ui/fit";
import { Message } from "@/ui/message";
import { useTypography } from "@/ui/text";
import { space } from "@/ui/theme";
import { extensionToSave, lengthDoubt, typedExtension, type Form } from "./form";

interface PhoneFieldProps extends ComponentProps<typeof Field> {
  form: Form;
  onKeepExtension: () => void;
  /** Called when something is said below the box, where it may be out of view. */
  onRemark: (layout: LayoutRectangle) => void;
}

const MOST_LINES = 4;
const MOST_MEASURED = 200;
// The box's padding and border, on both sides.
const FRAME = 2 * (space.md + 1);

/** The phone's field, with what Edit has to say about the number. */
export function PhoneField({ form, onKeepExtension, onRemark, ...field }: PhoneFieldProps) {
  const { t } = useTranslation();
  const [regions] = useState(deviceRegions);
  const { fontSize, lineHeight } = useTypography({});
  const [width, setWidth] = useState(Infinity);
  const lines = countLines(form.values.phone.slice(0, MOST_MEASURED), (width - FRAME) / fontSize);
  const height = Math.min(lines, MOST_LINES) * lineHeight + FRAME;

  const offered = typedExtension(form);
  const extension = extensionToSave(form);
  const doubt = lengthDoubt(form, regions);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > FRAME) setWidth(layout.width);
    if (field.error || doubt || extension) onRemark(layout);
  }

  return (
    <View style={styles.field} onLayout={measure}>
      {/* A one-line box would join two pasted numbers into one that dials neither. */}
      <Field
        {...field}
        multiline
        blurOnSubmit
        style={[styles.input, { height, minHeight: height }]}
      />
      {offered !== null && (
        <Button
          testID="keep-extension"
          label={t("edit.keepExtension", { extension: offered })}
          onPress={onKeepExtension}
        />
      )}
      {doubt !== null && <Message tone="warning">{t(`edit.${doubt}`)}</Message>}
      {extension !== null && (
        <Message tone="warning">{t("edit.extensionHint", { extension })}</Message>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { paddingVertical: space.md },
});
