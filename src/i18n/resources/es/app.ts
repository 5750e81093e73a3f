import type { app as english } from "@/i18n/resources/en/app";
import type { Translated } from "@/i18n/strings";

export const app: Translated<typeof english> = {
  common: {
    back: "Atrás",
    call: "Llamar",
    cancel: "Cancelar",
    delete: "Eliminar",
    edit: "Editar",
    retry: "Reintentar",
    save: "Guardar",
    openSettings: "Abrir ajustes",
    openSettingsFailed:
      "No se pudieron abrir los ajustes del teléfono. Ábrelos desde la pantalla de inicio.",
    saveFailed: "No se pudo guardar en este dispositivo. Tu texto sigue aquí.",
    deleteFailed: "No se pudo eliminar en este dispositivo. No se cambió nada.",
    failed: "No funcionó.",
    tryAgain: "Inténtalo de nuevo.",
    storageFull: "No queda espacio en este dispositivo. Libera espacio e inténtalo de nuevo.",
  },
  counts: {
    entries_one: "{{count}} entrada",
    entries_many: "{{count}} entradas",
    entries_other: "{{count}} entradas",
    notes_one: "{{count}} nota",
    notes_many: "{{count}} notas",
    notes_other: "{{count}} notas",
    drafts_one: "{{count}} borrador",
    drafts_many: "{{count}} borradores",
    drafts_other: "{{count}} borradores",
    conflicts_one: "{{count}} conflicto de código",
    conflicts_many: "{{count}} conflictos de código",
    conflicts_other: "{{count}} conflictos de código",
    noEntries: "Ninguna entrada",
    noConflicts: "ningún conflicto de código",
  },
  tabs: { dial: "Marcar", list: "Lista", settings: "Ajustes" },
  settings: {
    language: "Idioma",
    systemLanguage: "Idioma del sistema",
    languageFailed: "No se pudo guardar el idioma en este dispositivo.",
    about: "Acerca de",
    version: "Versión",
  },
};
