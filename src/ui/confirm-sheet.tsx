import { useTranslation } from "react-i18next";
import { Button, shareRow } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { useAction } from "./use-action";

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  closeLabel?: string;
  /** The sheet closes when this succeeds, and shows an error when it rejects. */
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmSheet({ body, confirmLabel, onConfirm, ...sheet }: ConfirmSheetProps) {
  const { t } = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    sheet.onClose();
  });
  const button = (
    <Button
      testID="confirm"
      variant="danger"
      label={confirmLabel}
      pending={confirm.isPending}
      onPress={confirm.run}
      style={shareRow}
    />
  );
  return (
    <Sheet
      action={button}
      error={confirm.hasFailed ? t("common.deleteFailed") : undefined}
      {...sheet}
    >
      <Text tone="muted">{body}</Text>
    </Sheet>
  );
}
