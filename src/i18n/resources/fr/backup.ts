import type { backup as english } from "@/i18n/resources/en/backup";
import type { Translated } from "@/i18n/strings";

export const backup: Translated<typeof english> = {
  failure: {
    loadTitle: "Impossible d’ouvrir votre liste",
    unreadable: "La liste enregistrée n’a pas pu être lue. Rien n’a été supprimé.",
    newer:
      "Votre liste vient d’une version plus récente de l’app. Mettez l’app à jour pour l’ouvrir. Rien n’a changé.",
    otherTab: "L’app est ouverte dans un autre onglet. Fermez-le, puis réessayez.",
    crashTitle: "Un problème est survenu",
    crash: "Cet écran n’a pas pu s’afficher. Vos numéros et vos notes sont intacts.",
  },
  backup: {
    title: "Sauvegarde",
    about:
      "Votre liste reste sur cet appareil : l’export est sa seule sauvegarde. Le fichier n’est pas chiffré.",
    export: "Exporter",
    import: "Importer",
    nothingToExport: "Rien à exporter",
    offered: "{{name}} a été transmis au menu de partage. Vérifiez qu’il est bien arrivé.",
    downloaded: "{{name}} a été transmis au navigateur pour être téléchargé.",
    kept: "Le partage n’est pas disponible sur cet appareil. Le fichier est conservé ici : {{location}}",
    oversize:
      "Ce fichier dépasse la limite d’import de {{limit}} Mo : l’app ne pourra pas le relire. Supprimez des notes et exportez de nouveau.",
    exportFailed: "Impossible d’écrire la sauvegarde. Vérifiez l’espace libre et réessayez.",
    readFailed: "Impossible de lire ce fichier. Rien n’a changé.",
    invalid: "Ce n’est pas une sauvegarde valide de numéros abrégés",
    importing: "Import en cours…",
    importFailed: "Impossible d’enregistrer l’import sur cet appareil. Rien n’a changé. Réessayez.",
    result:
      "Import terminé. Fiches ajoutées : {{added}}, remplacées : {{replaced}}, conservées : {{kept}}, ignorées : {{skipped}}.",
    resultDeleted: "Anciennes fiches supprimées : {{total}}.",
    resultSkippedNotes: "Notes ignorées : {{total}}.",
  },
  refusals: {
    tooLarge: "Le fichier dépasse la limite de {{limit}} Mo.",
    encoding: "Le fichier n’est pas du texte UTF-8. Enregistrez-le avec l’encodage UTF-8.",
    notJson: "Le fichier est vide, tronqué ou n’est pas du JSON en UTF-8.",
    format: "Le fichier n’a pas été exporté par cette app.",
    version:
      "La version du fichier n’est pas 1. S’il vient d’une app plus récente, mettez celle-ci à jour.",
    noList: "Le fichier ne contient pas de liste de fiches.",
  },
  preview: {
    summary: "{{entries}}, {{conflicts}}",
    nothingValid: "Le fichier ne contient aucune fiche valide.",
    skipped: "Ignoré : {{what}}",
    skipLine: "Fiche {{position}} : {{reason}}",
    invalid: "{{field}} – {{fault}}",
    more: "…et {{total}} de plus",
    notAnEntry: "ce n’est pas un numéro abrégé",
    notANote: "une note n’a pas de texte",
    notText: "le champ {{field}} n’est pas du texte",
    phoneAsNumber:
      "le téléphone est écrit comme un nombre, un 0 ou un + initial a pu se perdre. Mettez-le entre guillemets.",
    repeatedCode: "une fiche précédente du fichier a le même code",
    conflictChoice: "Si un code est déjà utilisé",
    keepExisting: "Garder la fiche actuelle",
    useImported: "Prendre la fiche importée",
    merge: "Fusionner",
    replaceAll: "Tout remplacer",
    mergeEffect: "Fusionner ajoute le fichier à votre liste. Sera supprimé : {{loss}}.",
    replaceEffect: "Tout remplacer ne garde que les fiches du fichier. Sera supprimé : {{loss}}.",
    loss: "{{entries}} et {{notes}}",
    noLoss: "rien",
  },
};
