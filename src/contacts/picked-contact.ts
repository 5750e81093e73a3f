import type { ExistingContact } from "expo-contacts/legacy";
import { digitsOf } from "@/model/digits";
import { splitExtension, type SplitNumber } from "@/model/phone";
import { tidyText } from "@/model/text";

export interface ContactNumber extends SplitNumber {
  label: string;
}

/** A copy of the little that the app reads from a contact. */
export interface PickedContact {
  id: string;
  name: string;
  jobTitle: string;
  company: string;
  numbers: ContactNumber[];
}

export type PickResult =
  | { kind: "picked"; contact: PickedContact }
  | { kind: "cancelled" | "denied" | "unavailable" | "failed" };

type SystemContact = Pick<ExistingContact, "id"> & Partial<ExistingContact>;

function identityOf({ phone, extension }: SplitNumber): string {
  const isPlain = /^[\d+() -]*$/.test(phone);
  const number = isPlain ? `${phone.includes("+") ? "+" : ""}${digitsOf(phone)}` : phone;
  return `${number},${extension}`;
}

export function copyContact(contact: SystemContact): PickedContact {
  const numbers = new Map<string, ContactNumber>();
  for (const { number, digits, label } of contact.phoneNumbers ?? []) {
    const split = splitExtension(number ?? digits ?? "");
    if (split.phone === "" || numbers.has(identityOf(split))) continue;
    // iOS wraps its built-in labels as _$!<Mobile>!$_.
    numbers.set(identityOf(split), {
      ...split,
      label: (label ?? "").replace(/^_\$!<(.*)>!\$_$/, "$1"),
    });
  }

  const company = tidyText(contact.company ?? "");
  const nameParts = [contact.firstName, contact.middleName, contact.lastName].filter(Boolean);
  return {
    id: contact.id,
    name: tidyText(contact.name ?? "") || tidyText(nameParts.join(" ")) || company,
    jobTitle: tidyText(contact.jobTitle ?? ""),
    company,
    numbers: [...numbers.values()],
  };
}
