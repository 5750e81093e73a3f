// The contact picker and its permission, after expo-contacts' ContactsModule.swift and
// Serialization.swift on iOS, and its ContactsModule.kt, Contact.kt and PhoneNumberModel.kt on Android.
import { Platform } from "react-native";
import { putFile } from "./files";
import { showSystemPicker } from "./modals";
import { phone } from "./phone";

export function resetAddressBook() {
  Object.assign(phone, {
    /** "all", "none", iOS's "limited", or a promise of one. */
    contactsAccess: "all",
    /**
     * The fields of a contact, null to cancel, or a promise of either. `fullName` is the name as
     * the system spells it, and `hasPhoto` gives it a photo.
     */
    contact: null,
    isPickingContact: false,
    contactPickers: 0,
  });
}

export async function requestPermissionsAsync() {
  return { granted: (await phone.contactsAccess) !== "none" };
}

function asIosSends({ fullName: _unsent, hasPhoto, phoneNumbers, ...fields }) {
  function photo(kind) {
    return { uri: putFile(`cache/Contacts/${fields.id}-${kind}.png`, "photo") };
  }
  return {
    ...fields,
    ...(hasPhoto && { image: photo("thumbnailImageData"), rawImage: photo("imageData") }),
    phoneNumbers: phoneNumbers?.map((number) => ({ label: "other", ...number })),
  };
}

function asAndroidSends({ fullName, hasPhoto, phoneNumbers, ...fields }) {
  const { firstName = null, lastName = null } = fields;
  // The system's display name falls back by itself. Failing that, Kotlin spells out the nulls.
  const displayName = fullName ?? fields.nickname ?? fields.company ?? phoneNumbers?.[0].number;
  return {
    ...fields,
    name: displayName ?? `${firstName} ${lastName}`,
    ...(hasPhoto && { image: { uri: `content://com.android.contacts/${fields.id}/photo` } }),
    phoneNumbers: phoneNumbers?.map((number) => ({ label: "unknown", ...number })),
  };
}

export async function presentContactPickerAsync() {
  if (phone.isPickingContact) throw new Error("Different contact picking in progress");
  phone.isPickingContact = true;
  const contact = await showSystemPicker(() => {
    phone.contactPickers++;
    return phone.contact;
  }).finally(() => (phone.isPickingContact = false));
  if (!contact) return null;
  return Platform.OS === "ios" ? asIosSends(contact) : asAndroidSends(contact);
}

export async function getContactByIdAsync(id) {
  const contact = await phone.contact;
  if (contact?.id !== id || (await phone.contactsAccess) === "limited") return undefined;
  if (Platform.OS === "android") return asAndroidSends(contact);
  const { firstName, lastName, nickname, company, fullName } = contact;
  return { id, firstName, lastName, nickname, company, name: fullName };
}
