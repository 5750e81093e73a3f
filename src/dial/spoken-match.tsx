import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { CODE_LIMIT } from "@/model/code";
import { Spoken } from "@/ui/spoken";
import { useDial } from "./dial-store";

function describe(
  t: TFunction,
  { code, isOverfull, matches }: ReturnType<typeof useDial.getState>,
): string {
  if (code === "") return "";
  if (isOverfull) return t("dial.full", { limit: CODE_LIMIT });
  // Spaced, so that 05 is read as "zero five".
  const digits = [...code].join(" ");
  const top = matches[0];
  if (!top) return t("dial.noMatchSpoken", { code: digits });
  return t(`dial.${top.kind}Spoken`, { name: top.entry.name, code: digits });
}

/** Tells a screen reader the new top match after each digit. */
export function SpokenMatch() {
  const { t } = useTranslation();
  return <Spoken title={t("tabs.dial")} text={describe(t, useDial())} />;
}
