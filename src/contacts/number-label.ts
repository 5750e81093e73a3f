import type { TFunction } from "i18next";
import { contacts } from "@/i18n/resources/en/contacts";

function isLabelKey(label: string): label is keyof typeof contacts.numberLabel {
  return Object.hasOwn(contacts.numberLabel, label);
}

/** Android sends its own labels as keys. iOS's, and those that the user wrote, are already words. */
export function describeLabel(t: TFunction, label: string): string {
  return isLabelKey(label) ? t(`numberLabel.${label}`) : label;
}
