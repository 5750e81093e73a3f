import type { notes as english } from "@/i18n/resources/en/notes";
import type { Translated } from "@/i18n/strings";

export const notes: Translated<typeof english> = {
  detail: {
    title: "Numéro abrégé",
    source: "Origine",
    picked: "Contact choisi",
    typed: "Saisi",
    deleteTitle: "Supprimer {{name}} ?",
    deleteBody: "Le code {{code}} sera de nouveau libre. C’est définitif.",
    deleteWithNotes_one: "{{count}} note sera aussi supprimée. C’est définitif.",
    deleteWithNotes_many: "Ses {{count}} notes seront aussi supprimées. C’est définitif.",
    deleteWithNotes_other: "Ses {{count}} notes seront aussi supprimées. C’est définitif.",
  },
  notes: {
    title: "Notes",
    new: "Nouvelle note",
    placeholder: "Digicode, poste, commande…",
    add: "Ajouter une note",
    edit: "Modifier la note",
    delete: "Supprimer la note",
    deleteTitle: "Supprimer cette note ?",
    draft: "Brouillon",
    edited: "{{date}} · modifiée",
  },
};
