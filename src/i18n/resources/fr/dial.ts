import type { dial as english } from "@/i18n/resources/en/dial";
import type { Translated } from "@/i18n/strings";

export const dial: Translated<typeof english> = {
  dial: {
    prompt: "Tapez un code",
    full: "{{limit}} chiffres au plus",
    clear: "Effacer",
    backspace: "Retour arrière",
    exact: "Exact",
    closest: "Proche",
    exactLabel: "Appeler {{name}}, correspondance exacte",
    closestLabel: "Appeler {{name}}, correspondance la plus proche",
    exactSpoken: "{{name}}, correspondance exacte pour {{code}}",
    closestSpoken: "{{name}}, correspondance la plus proche de {{code}}",
    rowLabel: "Appeler {{name}}, code {{code}}",
    noMatch: "Aucun code ne correspond à {{code}}",
    noMatchSpoken: "Rien trouvé pour {{code}}",
    create: "Créer une fiche pour le code {{code}}",
    openDialer: "Ouvrir le clavier du téléphone",
    importHint: "Nouveau téléphone ? Importer",
    lastCall: "Dernier appel",
    lastCallLabel: "Dernier appel : {{name}}. Ouvrir la fiche",
    allNotes: "Voir toutes les notes ({{total}})",
  },
  calling: {
    denied: "Accordez l’autorisation Téléphone pour appeler d’un geste",
    unsupported: "Cet appareil ne peut pas passer d’appels",
    failed: "L’appel n’a pas été lancé. Touchez de nouveau pour réessayer.",
  },
};
