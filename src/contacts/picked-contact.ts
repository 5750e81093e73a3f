import type { ExistingContact, PhoneNumber } from "expo-contacts/legacy";
import { isSameNumber } from "@/model/numbering";
import { splitExtension, type SplitNumber } from "@/model/phone";
import { tidyLabel } from "@/model/text";
import { nameOf } from "./contact-name";

export interface ContactNumber extends SplitNumber {
  /** Empty when it has none. */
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

const ANDROID_NO_LABEL = "unknown";

function copyNumber({ number, digits, label }: PhoneNumber): ContactNumber {
  return {
    ...splitExtension(number ?? digits ?? ""),
    label: label === ANDROID_NO_LABEL ? "" : tidyLabel(label ?? ""),
  };
}

/** Messengers store a contact's number again, each in its own form. */
function withoutRepeats(numbers: ContactNumber[], region: string | null): ContactNumber[] {
  const offered: ContactNumber[] = [];
  for (const number of numbers) {
    const first = offered.find(
      ({ phone, extension }) =>
        extension === number.extension && isSameNumber(phone, number.phone, region),
    );
    if (!first) {
      offered.push({ ...number });
      continue;
    }
    first.label ||= number.label;
    // The form with the country code also works abroad.
    if (number.phone.includes("+") && !first.phone.includes("+")) first.phone = number.phone;
  }
  return offered;
}

/** `region` is the phone's, in which numbers with no country code are read. */
export function copyContact(contact: SystemContact, region: string | null): PickedContact {
  const numbers = (contact.phoneNumbers ?? []).map(copyNumber).filter(({ phone }) => phone !== "");
  return {
    id: contact.id,
    name: nameOf(contact),
    jobTitle: tidyLabel(contact.jobTitle ?? ""),
    company: tidyLabel(contact.company ?? ""),
    numbers: withoutRepeats(numbers, region),
  };
}
