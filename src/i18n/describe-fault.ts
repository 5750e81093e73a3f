import type { TFunction } from "i18next";
import type { Fault } from "@/model/fault";

// Each branch narrows the fault, so the compiler checks it against its message's placeholders.
export function describeFault(t: TFunction, fault: Fault): string {
  if (fault.kind === "codeTaken") return t("faults.codeTaken", fault);
  if (fault.kind === "textTooLong") return t("faults.textTooLong", fault);
  if (fault.kind === "phoneCharacter") return t("faults.phoneCharacter", fault);
  if ("limit" in fault) return t(`faults.${fault.kind}`, fault);
  return t(`faults.${fault.kind}`);
}
