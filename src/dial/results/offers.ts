import { bareNumber } from "@/calling/call-flow";
import type { DialState } from "@/dial/input/dialer";
import type { Target } from "@/dial/input/machine";
import type { Labels } from "@/dial/use-labels";
import type { Tone } from "@/ui/theme";

interface Offer {
  testID: string;
  label: string;
  tone: Tone;
  target: Target;
}

export interface Offers {
  /** What else the digits may mean: a slip, or an emergency number that is also somebody's code. */
  other: Offer | null;
  /** Empty for a code that exists. */
  create: string;
}

function shortName(name: string): string {
  return name.replace(/^(.{24}).{2,}$/u, "$1…");
}

export function offersFor(dial: DialState, isEmergency: boolean, { t, create }: Labels): Offers {
  const { code, matches, slip } = dial;
  const isExact = matches[0]?.kind === "exact";
  const offers: Offers = { other: null, create: isExact || code === "" ? "" : create({ code }) };
  if (isExact && isEmergency) {
    offers.other = {
      testID: "open-dialer",
      label: t("dial.emergencyLabel", { number: code }),
      tone: "danger",
      target: { kind: "call", callee: bareNumber(code) },
    };
  } else if (slip) {
    offers.other = {
      testID: "slip-offer",
      label: t("dial.slip", { code: slip.code, name: shortName(slip.name) }),
      tone: "accent",
      target: { kind: "pick", code: slip.code },
    };
  }
  return offers;
}
