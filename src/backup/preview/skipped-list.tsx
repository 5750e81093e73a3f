import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import type { SkipReason } from "@/backup/reading/read-entry";
import type { Skip, Skips } from "@/backup/reading/skips";
import { describeFault } from "@/i18n/describe-fault";
import { Text } from "@/ui/text";
import { EntryGroup, NamedEntry } from "./entry-group";

function describeReason(t: TFunction, reason: SkipReason): string {
  if (!("field" in reason)) return t(`skips.${reason.kind}`);
  const field = t(`fields.${reason.field}`);
  if (reason.kind === "notText") return t("skips.notText", { field });
  // The form's words for these, such as "Enter a name", ask for what cannot be done here.
  if (reason.fault.kind.endsWith("Required")) return t("skips.blank", { field });
  return t("skips.invalid", { field, fault: describeFault(t, reason.fault) });
}

function SkipRow({ position, code, name, reason }: Skip) {
  const { t } = useTranslation();
  return (
    <NamedEntry code={code} name={code || name ? name : t("skips.unnamed", { position })}>
      <Text size="label" tone="warning">
        {describeReason(t, reason)}
      </Text>
    </NamedEntry>
  );
}

interface SkippedListProps {
  of: "entries" | "notes";
  skips: Skips;
}

export function SkippedList({ of, skips }: SkippedListProps) {
  const { t } = useTranslation();
  return (
    <EntryGroup
      title={t(`skips.${of}`, { count: skips.count })}
      items={skips.described}
      renderItem={(skip, at) => <SkipRow key={at} {...skip} />}
    />
  );
}
