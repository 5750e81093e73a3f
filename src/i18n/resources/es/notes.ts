import type { notes as english } from "@/i18n/resources/en/notes";
import type { Translated } from "@/i18n/strings";

export const notes: Translated<typeof english> = {
  detail: {
    title: "Número rápido",
    source: "Origen",
    picked: "Contacto elegido",
    typed: "Escrito a mano",
    deleteTitle: "¿Eliminar a {{name}}?",
    deleteBody: "El código {{code}} quedará libre. No se puede deshacer.",
    deleteWithNotes_one: "También se eliminará {{count}} nota. No se puede deshacer.",
    deleteWithNotes_many: "También se eliminarán sus {{count}} notas. No se puede deshacer.",
    deleteWithNotes_other: "También se eliminarán sus {{count}} notas. No se puede deshacer.",
  },
  notes: {
    title: "Notas",
    new: "Nota nueva",
    placeholder: "Clave del portal, extensión, pedido…",
    add: "Añadir nota",
    edit: "Editar nota",
    delete: "Eliminar nota",
    deleteTitle: "¿Eliminar esta nota?",
    draft: "Borrador",
    edited: "{{date}} · editada",
  },
};
