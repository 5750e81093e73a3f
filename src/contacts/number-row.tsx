import { useTranslation } from "react-i18next";
import { rowPadding } from "@/ui/card";
import { SMALLEST_TEXT } from "@/ui/fit";
import { useSheetLineWidth } from "@/ui/sheet";
import { Text, useTypography } from "@/ui/text";
import { emWidth } from "@/ui/text-width";
import { Touchable } from "@/ui/touchable";
import { describeLabel } from "./number-label";
import type { ContactNumber } from "./picked-contact";

interface NumberRowProps {
  number: ContactNumber;
  onPress(): void;
}

export function NumberRow({ number: { phone, extension, label }, onPress }: NumberRowProps) {
  const { t } = useTranslation();
  // Numbers are told apart by their last digits, so each stays on one line.
  const fitting = Math.max(SMALLEST_TEXT, Math.floor(useSheetLineWidth() / emWidth(phone)));
  const size = Math.min(useTypography({}).fontSize, fitting);
  const details = [describeLabel(t, label), extension && t("add.extension", { extension })];
  return (
    <Touchable onPress={onPress} style={rowPadding}>
      <Text digits size={size}>
        {phone}
      </Text>
      {details.some(Boolean) && (
        <Text size="label" tone="muted">
          {details.filter(Boolean).join(", ")}
        </Text>
      )}
    </Touchable>
  );
}
