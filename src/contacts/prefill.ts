import { router } from "expo-router";
import type { ContactNumber, PickedContact } from "./picked-contact";

export interface Prefill {
  contact: PickedContact;
  number: ContactNumber | undefined;
}

// Handed over in memory, so that no link can fill the form.
let latest: Prefill | null = null;

export function editPickedContact(prefill: Prefill): void {
  latest = prefill;
  router.navigate({ pathname: "/edit", params: { contact: prefill.contact.id } });
}

export function prefillFor(contactId: string | undefined): Prefill | null {
  return latest && latest.contact.id === contactId ? latest : null;
}
