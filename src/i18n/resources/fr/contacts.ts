import type { contacts as english } from "@/i18n/resources/en/contacts";
import type { Translated } from "@/i18n/strings";

export const contacts: Translated<typeof english> = {
  add: {
    empty: "Aucun numéro abrégé",
    button: "Ajouter",
    title: "Ajouter un numéro abrégé",
    pick: "Choisir un contact",
    number: "Ajouter un numéro",
    manually: "Saisir le numéro",
    chooseNumber: "Choisissez un numéro",
    extension: "poste {{extension}}",
    denied:
      "L’autorisation Contacts sert uniquement à copier le contact choisi. Vos contacts ne sont jamais modifiés.",
    unavailable: "Choisir un contact nécessite un téléphone. Ici, vous pouvez saisir le numéro.",
    failed: "Impossible d’ouvrir vos contacts. Réessayez ou saisissez le numéro.",
  },
  numberLabel: {
    home: "Domicile",
    work: "Travail",
    mobile: "Mobile",
    main: "Principal",
    other: "Autre",
    workMobile: "Mobile professionnel",
    companyMain: "Standard",
    assistant: "Assistant",
    callback: "Rappel",
    car: "Voiture",
    faxHome: "Fax du domicile",
    faxWork: "Fax professionnel",
    otherFax: "Autre fax",
    pager: "Bipeur",
    workPager: "Bipeur professionnel",
    radio: "Radio",
    telex: "Télex",
    ttyTdd: "Téléscripteur (TTY)",
    isdn: "RNIS",
    mms: "MMS",
  },
};
