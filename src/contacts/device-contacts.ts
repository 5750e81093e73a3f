import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { copyContact, type PickResult } from "./picked-contact";

// The newer Contact.presentPicker sets no MIME type, so Android 14 can open the photo picker.
export async function pickContact(): Promise<PickResult> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) return { kind: "denied" };
  const contact = await presentContactPickerAsync();
  return contact ? { kind: "picked", contact: copyContact(contact) } : { kind: "cancelled" };
}
