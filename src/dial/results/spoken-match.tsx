import type { TFunction } from "i18next";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { isEmergencyCode } from "@/calling/emergency";
import { dialer } from "@/dial/input/dial-store";
import type { DialState } from "@/dial/input/dialer";
import { CODE_LIMIT } from "@/model/code";
import { afterFrame } from "@/ui/after-frame";
import { Spoken } from "@/ui/spoken";

function describe(t: TFunction, { code, isOverfull, matches, slip }: DialState): string {
  if (code === "") return "";
  if (isOverfull) return t("dial.full", { limit: CODE_LIMIT });
  // Spaced, so that 05 is read as "zero five".
  const digits = code.split("").join(" ");
  const top = matches[0];
  const sentences: string[] = [
    top
      ? t(`dial.${top.kind}Spoken`, { name: top.entry.name, code: digits })
      : t("dial.noMatchSpoken", { code: digits }),
  ];
  if (slip) sentences.push(t("dial.slip", { code: slip.code, name: slip.name }));
  if (isEmergencyCode(code)) {
    const place = top?.kind === "exact" ? sentences.length : 0;
    sentences.splice(place, 0, t("dial.emergencyLabel", { number: digits }));
  }
  return sentences.join(". ");
}

/** Tells a screen reader what each digit found. */
export function SpokenMatch() {
  const { t } = useTranslation();
  const [dial, setDial] = useState(dialer.state.getState);
  // A frame later, so that drawing does not wait for it.
  useEffect(
    () => dialer.state.subscribe(() => afterFrame(() => setDial(dialer.state.getState()))),
    [],
  );
  return <Spoken title={t("tabs.dial")} text={describe(t, dial)} />;
}
