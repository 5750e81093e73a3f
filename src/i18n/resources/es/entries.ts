import type { entries as english } from "@/i18n/resources/en/entries";
import type { Translated } from "@/i18n/strings";

export const entries: Translated<typeof english> = {
  fields: {
    code: "Código",
    name: "Nombre",
    phone: "Teléfono",
    jobTitle: "Cargo",
    company: "Empresa",
    note: "Nota",
  },
  faults: {
    codeRequired: "Escribe un código",
    codeNotDigits: "Un código solo puede tener dígitos",
    codeTooLong: "Un código puede tener como máximo {{limit}} dígitos",
    codeTaken: "El código {{code}} ya lo usa {{name}}",
    nameRequired: "Escribe un nombre",
    noteRequired: "Una nota no puede estar en blanco",
    textTooLong: "Demasiado largo: {{length}} caracteres, y el límite es {{limit}}",
    phoneRequired: "Escribe un número de teléfono",
    phoneTooShort: "Un número necesita al menos {{limit}} dígitos",
    phoneTooLong: "Demasiado largo: un número puede tener como máximo {{limit}} caracteres",
    phoneCharacter: "Un número no puede contener «{{character}}»",
    phoneSeveral: "Aquí hay más de un número. Deja solo uno",
    phonePlus: "Un número solo puede llevar «+» al principio",
  },
  list: {
    search: "Buscar",
    searchLabel: "Buscar por nombre, número, cargo, empresa o notas",
    clearSearch: "Borrar búsqueda",
    noMatch: "Sin resultados para «{{query}}»",
  },
  edit: {
    newTitle: "Nueva entrada",
    title: "Editar entrada",
    optional: "Opcional",
    noNumber: "Este contacto no tiene teléfono. Escribe uno abajo.",
    extensionHint: "El resto de este número, {{extension}}, se guardará como nota.",
    extensionNote: "Extensión: {{extension}}",
    discardTitle: "¿Descartar los cambios?",
    discardBody: "Lo que escribiste aquí no se ha guardado.",
    discard: "Descartar",
    keepEditing: "Seguir editando",
  },
};
