import type { Contact } from "expo-contacts/legacy";
import { tidyLabel } from "@/model/text";

// Han, the two kana and Hangul, with the marks that repeat or lengthen a character.
const FAMILY_FIRST_SCRIPTS =
  /^[\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\u{20000}-\u{3ffff}]+$/u;

function joinParts(contact: Partial<Contact>): string {
  const { namePrefix, firstName, middleName, lastName, nameSuffix } = contact;
  const familyFirst = [lastName, middleName, firstName].map((part) => part?.trim()).join("");
  const names = FAMILY_FIRST_SCRIPTS.test(familyFirst)
    ? [familyFirst]
    : [firstName, middleName, lastName];
  return familyFirst && [namePrefix, ...names, nameSuffix].filter(Boolean).join(" ");
}

/** The name as the system spells it, or else from its parts, the nickname or the company. */
export function nameOf(contact: Partial<Contact>): string {
  // For a contact with no name, expo-contacts on Android spells out its two missing parts.
  const spelled = contact.name === "null null" ? "" : contact.name;
  const choices = [spelled, joinParts(contact), contact.nickname, contact.company];
  return choices.map((choice) => tidyLabel(choice ?? "")).find(Boolean) ?? "";
}
