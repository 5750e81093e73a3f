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
    noMatchSpoken: "Aucun résultat pour {{code}}",
    create: "Créer une fiche pour le code {{code}}",
    importHint: "Nouveau téléphone ? Importez une sauvegarde",
    lastCall: "Dernier appel",
    slip: "Vouliez-vous le {{code}}, {{name}} ?",
    emergency: "Urgences {{number}}",
    opensDialer: "Ouvre l’app Téléphone",
    emergencyLabel: "Urgences {{number}} : ouvrir l’app Téléphone",
    codeLabel: "Taper le code {{code}}, {{name}}",
    lastCallLabel: "Dernier appel : {{name}}. Taper le code {{code}}",
    addNote: "Ajouter une note",
    opensEntry: "Ouvre la fiche",
    more: "{{total}} de plus",
  },
  calling: {
    denied: "Accordez l’autorisation Téléphone pour appeler d’un seul appui",
    unsupported: "Cet appareil ne peut pas passer d’appels",
    notCalled: "Appel non passé : {{name}}",
    tryAgain: "Réessayer",
  },
};
