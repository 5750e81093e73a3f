import {
  Fields,
  getContactByIdAsync,
  presentContactPickerAsync,
  requestPermissionsAsync,
  type ExistingContact,
} from "expo-contacts/legacy";
import { Directory, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { waitForPickerExit } from "@/ui/modal-exit";
import { copyContact, type PickResult } from "./picked-contact";

/** iOS's picker writes the contact's photo here, unasked. */
function deleteCachedPhotos(): void {
  try {
    const photos = new Directory(Paths.cache, "Contacts");
    if (photos.exists) photos.delete();
  } catch {
    // That is no reason to lose the pick, and the next one tries again.
  }
}

/** iOS's picker sends only a name's parts. Under limited access, asking for more may find nothing. */
async function systemNameOf(contact: ExistingContact): Promise<string | undefined> {
  if (contact.name) return contact.name;
  const named = await getContactByIdAsync(contact.id, [Fields.Name]).catch(() => undefined);
  return named?.name;
}

// The newer Contact.presentPicker sets no MIME type, so Android 14 can open the photo picker.
export async function pickContact(): Promise<PickResult> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) return { kind: "denied" };
  const picked = await presentContactPickerAsync()
    .finally(deleteCachedPhotos)
    .finally(waitForPickerExit);
  if (!picked) return { kind: "cancelled" };
  const name = await systemNameOf(picked);
  return { kind: "picked", contact: copyContact({ ...picked, name }, getLocales()[0].regionCode) };
}
