import type { dial as english } from "@/i18n/resources/en/dial";
import type { Translated } from "@/i18n/strings";

export const dial: Translated<typeof english> = {
  dial: {
    prompt: "Marca un código",
    full: "Máximo {{limit}} dígitos",
    clear: "Borrar",
    backspace: "Retroceso",
    exact: "Exacto",
    closest: "Cercano",
    exactLabel: "Llamar a {{name}}, coincidencia exacta",
    closestLabel: "Llamar a {{name}}, coincidencia más cercana",
    exactSpoken: "{{name}}, coincidencia exacta para {{code}}",
    closestSpoken: "{{name}}, coincidencia más cercana para {{code}}",
    rowLabel: "Llamar a {{name}}, código {{code}}",
    noMatch: "Ningún código coincide con {{code}}",
    noMatchSpoken: "No se encontró nada para {{code}}",
    create: "Crear número rápido con el código {{code}}",
    openDialer: "Abrir el marcador del teléfono",
    importHint: "¿Teléfono nuevo? Importa una copia",
    lastCall: "Última llamada",
    lastCallLabel: "Última llamada: {{name}}. Abrir entrada",
    allNotes: "Ver todas las notas ({{total}})",
  },
  calling: {
    denied: "Concede el permiso de Teléfono para llamar con un toque",
    unsupported: "Este dispositivo no puede hacer llamadas",
    failed: "La llamada no se inició. Toca de nuevo para reintentar.",
  },
};
