import type { entries as english } from "@/i18n/resources/en/entries";
import type { Translated } from "@/i18n/strings";

export const entries: Translated<typeof english> = {
  fields: {
    code: "Code",
    name: "Nom",
    phone: "Téléphone",
    jobTitle: "Fonction",
    company: "Entreprise",
    note: "Note",
  },
  faults: {
    codeRequired: "Saisissez un code",
    codeNotDigits: "Un code ne contient que des chiffres",
    codeTooLong: "Un code compte au plus {{limit}} chiffres",
    codeTaken: "Le code {{code}} est utilisé par {{name}}",
    nameRequired: "Saisissez un nom",
    noteRequired: "Une note ne peut pas être vide",
    textTooLong: "Trop long : {{length}} caractères pour une limite de {{limit}}",
    phoneRequired: "Saisissez un numéro de téléphone",
    phoneTooShort: "Un numéro compte au moins {{limit}} chiffres",
    phoneTooLong: "Trop long : un numéro compte au plus {{limit}} caractères",
    phoneCharacter: "Un numéro ne peut pas contenir « {{character}} »",
    phoneSeveral: "Il y a plusieurs numéros. N’en gardez qu’un",
    phonePlus: "Le « + » ne peut figurer qu’au début du numéro",
  },
  list: {
    search: "Rechercher",
    searchLabel: "Rechercher par nom, numéro, fonction, entreprise ou notes",
    clearSearch: "Effacer la recherche",
    noMatch: "Aucun résultat pour « {{query}} »",
  },
  edit: {
    newTitle: "Nouvelle fiche",
    title: "Modifier la fiche",
    optional: "Facultatif",
    noNumber: "Ce contact n’a pas de numéro. Saisissez-en un ci-dessous.",
    extensionHint: "La suite de ce numéro, {{extension}}, sera enregistrée dans une note.",
    extensionNote: "Poste : {{extension}}",
    discardTitle: "Abandonner les modifications ?",
    discardBody: "Votre saisie n’a pas été enregistrée.",
    discard: "Abandonner",
    keepEditing: "Continuer",
  },
};
