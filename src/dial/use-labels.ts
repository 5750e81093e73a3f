import { useMemo } from "react";
import { useTranslation } from "react-i18next";

export type Labels = ReturnType<typeof useLabels>;

const GAPS = { name: "\0name\0", code: "\0code\0" };

function fillerOf(sentence: string) {
  const parts = sentence.split("\0");
  return (values: Record<string, string>) =>
    parts.map((part, at) => (at % 2 === 0 ? part : values[part])).join("");
}

/** The sentences that every keystroke needs, looked up once for a language. */
export function useLabels() {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      t,
      call: t("common.call"),
      badges: { exact: t("dial.exact"), closest: t("dial.closest"), none: "" },
      exact: fillerOf(t("dial.exactLabel", GAPS)),
      closest: fillerOf(t("dial.closestLabel", GAPS)),
      row: fillerOf(t("dial.rowLabel", GAPS)),
      create: fillerOf(t("dial.create", GAPS)),
      noMatch: fillerOf(t("dial.noMatch", GAPS)),
    }),
    [t],
  );
}
