import type { app as english } from "@/i18n/resources/en/app";
import type { Translated } from "@/i18n/strings";

export const app: Translated<typeof english> = {
  common: {
    back: "Retour",
    call: "Appeler",
    cancel: "Annuler",
    delete: "Supprimer",
    edit: "Modifier",
    retry: "Réessayer",
    save: "Enregistrer",
    openSettings: "Ouvrir les réglages",
    openSettingsFailed:
      "Impossible d’ouvrir les réglages du téléphone. Ouvrez-les depuis l’écran d’accueil.",
    saveFailed: "Impossible d’enregistrer sur cet appareil. Votre texte est toujours là.",
    deleteFailed: "Impossible de supprimer sur cet appareil. Rien n’a été modifié.",
    failed: "Cela n’a pas fonctionné.",
    tryAgain: "Réessayez.",
    storageFull: "Le stockage de cet appareil est plein. Libérez de l’espace, puis réessayez.",
  },
  counts: {
    entries_one: "{{count}} fiche",
    entries_many: "{{count}} fiches",
    entries_other: "{{count}} fiches",
    notes_one: "{{count}} note",
    notes_many: "{{count}} notes",
    notes_other: "{{count}} notes",
    drafts_one: "{{count}} brouillon",
    drafts_many: "{{count}} brouillons",
    drafts_other: "{{count}} brouillons",
    conflicts_one: "{{count}} conflit de code",
    conflicts_many: "{{count}} conflits de code",
    conflicts_other: "{{count}} conflits de code",
    noEntries: "Aucune fiche",
    noConflicts: "aucun conflit de code",
  },
  tabs: { dial: "Clavier", list: "Liste", settings: "Réglages" },
  settings: {
    language: "Langue",
    systemLanguage: "Langue du système",
    languageFailed: "Impossible d’enregistrer la langue sur cet appareil.",
    about: "À propos",
    version: "Version",
  },
};
