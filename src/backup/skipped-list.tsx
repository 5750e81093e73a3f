import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeFault } from "@/i18n/describe-fault";
import { Text } from "@/ui/text";
import type { Skip, SkipReason } from "./read-backup";

const SHOWN = 5;

function describeReason(t: TFunction, reason: SkipReason): string {
  if (reason.kind === "invalid") {
    return t("preview.invalid", {
      field: t(`fields.${reason.field}`),
      fault: describeFault(t, reason.fault),
    });
  }
  if (reason.kind === "notText")
    return t("preview.notText", { field: t(`fields.${reason.field}`) });
  return t(`preview.${reason.kind}`);
}

interface SkippedListProps {
  of: "entries" | "notes";
  skips: Skip[];
}

export function SkippedList({ of, skips }: SkippedListProps) {
  const { t } = useTranslation();
  if (skips.length === 0) return null;
  const lines: string[] = skips
    .slice(0, SHOWN)
    .map(({ position, reason }) =>
      t("preview.skipLine", { position, reason: describeReason(t, reason) }),
    );
  if (skips.length > SHOWN) lines.push(t("preview.more", { total: skips.length - SHOWN }));
  return (
    <View>
      <Text size="label" weight="medium" tone="warning">
        {t("preview.skipped", { what: t(`counts.${of}`, { count: skips.length }) })}
      </Text>
      <Text size="label" tone="muted">
        {lines.join("\n")}
      </Text>
    </View>
  );
}
