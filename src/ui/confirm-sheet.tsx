import { useTranslation } from "react-i18next";
import { describeFailure } from "@/i18n/describe-failure";
import { Button, shareRow } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";
import { useAction } from "./use-action";

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  closeLabel?: string;
  /** What failed, for an `onConfirm` that can fail. The cause and the advice are added. */
  failureText?: string;
  /** The sheet closes when this succeeds, and shows an error when it rejects. */
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmSheet({
  body,
  confirmLabel,
  failureText,
  onConfirm,
  ...sheet
}: ConfirmSheetProps) {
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
  const whatFailed = failureText ?? t("common.failed");
  return (
    <Sheet
      action={button}
      error={confirm.error ? describeFailure(t, whatFailed, confirm.error) : undefined}
      {...sheet}
    >
      <Text tone="muted">{body}</Text>
    </Sheet>
  );
}
