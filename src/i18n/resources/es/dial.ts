import type { dial as english } from "@/i18n/resources/en/dial";
import type { Translated } from "@/i18n/strings";

export const dial: Translated<typeof english> = {
  dial: {
    prompt: "Marca un código",
    full: "Máximo {{limit}} dígitos",
    clear: "Borrar",
    backspace: "Retroceso",
    exact: "Exacto",
    closest: "Parecido",
    exactLabel: "Llamar a {{name}}, coincidencia exacta",
    closestLabel: "Llamar a {{name}}, coincidencia más cercana",
    exactSpoken: "{{name}}, coincidencia exacta para {{code}}",
    closestSpoken: "{{name}}, coincidencia más cercana para {{code}}",
    rowLabel: "Llamar a {{name}}, código {{code}}",
    noMatch: "Ningún código coincide con {{code}}",
    noMatchSpoken: "No se encontró nada para {{code}}",
    create: "Crear entrada con el código {{code}}",
    importHint: "¿Teléfono nuevo? Importa una copia",
    lastCall: "Última llamada",
    slip: "¿Quisiste decir {{code}}, {{name}}?",
    emergency: "Emergencias {{number}}",
    opensDialer: "Abre la app Teléfono",
    emergencyLabel: "Emergencias {{number}}: abrir la app Teléfono",
    codeLabel: "Escribir el código {{code}}, {{name}}",
    lastCallLabel: "Última llamada: {{name}}. Escribir el código {{code}}",
    addNote: "Añadir nota",
    opensEntry: "Abre la entrada",
    more: "{{total}} más",
  },
  calling: {
    denied: "Concede el permiso de Teléfono para llamar con un toque",
    unsupported: "Este dispositivo no puede hacer llamadas",
    notCalled: "No se llamó a {{name}}",
    tryAgain: "Reintentar",
  },
};
