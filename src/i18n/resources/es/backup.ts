import type { backup as english } from "@/i18n/resources/en/backup";
import type { Translated } from "@/i18n/strings";

export const backup: Translated<typeof english> = {
  failure: {
    loadTitle: "No se pudo abrir tu lista",
    unreadable: "No se pudo leer la lista guardada. No se eliminó nada.",
    newer:
      "Tu lista se guardó con una versión más reciente de la app. Actualízala para abrirla. No se cambió nada.",
    otherTab: "La app está abierta en otra pestaña. Ciérrala y reintenta.",
    crashTitle: "Algo salió mal",
    crash: "No se pudo mostrar esta pantalla. Tus números y notas están a salvo.",
  },
  backup: {
    title: "Copia de seguridad",
    about:
      "Tu lista se queda en este dispositivo, así que exportarla es la única copia de seguridad. El archivo no está cifrado.",
    export: "Exportar",
    import: "Importar",
    nothingToExport: "No hay nada que exportar",
    offered: "{{name}} se pasó al menú de compartir. Comprueba que llegó a su destino.",
    downloaded: "{{name}} se pasó a las descargas del navegador.",
    kept: "Este dispositivo no permite compartir. El archivo se conserva en {{location}}",
    oversize:
      "Este archivo supera el límite de importación de {{limit}} MB, así que la app no podrá leerlo. Elimina algunas notas y exporta de nuevo.",
    exportFailed: "No se pudo escribir la copia. Comprueba el espacio libre e inténtalo de nuevo.",
    readFailed: "No se pudo leer ese archivo. No se cambió nada.",
    invalid: "No es una copia válida de números rápidos",
    importing: "Importando…",
    importFailed:
      "No se pudo guardar la importación en este dispositivo. No se cambió nada. Inténtalo de nuevo.",
    result:
      "Importación terminada. Añadidas: {{added}}, reemplazadas: {{replaced}}, conservadas: {{kept}}, omitidas: {{skipped}}.",
    resultDeleted: "Entradas anteriores eliminadas: {{total}}.",
    resultSkippedNotes: "Notas omitidas: {{total}}.",
  },
  refusals: {
    tooLarge: "El archivo supera el límite de {{limit}} MB.",
    encoding: "El archivo no es texto UTF-8. Guárdalo con la codificación UTF-8.",
    notJson: "El archivo está vacío, incompleto o no es JSON en UTF-8.",
    format: "El archivo no se exportó con esta app.",
    version: "La versión del archivo no es la 1. Si lo creó una app más reciente, actualiza esta.",
    noList: "El archivo no tiene una lista de entradas.",
  },
  preview: {
    summary: "{{entries}}, {{conflicts}}",
    nothingValid: "El archivo no tiene ninguna entrada válida.",
    skipped: "Se omite: {{what}}",
    skipLine: "Entrada {{position}}: {{reason}}",
    invalid: "{{field}} – {{fault}}",
    more: "…y {{total}} más",
    notAnEntry: "no es un número rápido",
    notANote: "una nota no tiene texto",
    notText: "el campo {{field}} no es texto",
    phoneAsNumber:
      "el teléfono está escrito como cifra y puede haber perdido un 0 o un + inicial. Ponlo entre comillas.",
    repeatedCode: "una entrada anterior del archivo tiene el mismo código",
    conflictChoice: "Si un código ya está en uso",
    keepExisting: "Conservar el actual",
    useImported: "Reemplazar con el importado",
    merge: "Combinar",
    replaceAll: "Reemplazar todo",
    mergeEffect: "Combinar añade el archivo a tu lista. Se elimina: {{loss}}.",
    replaceEffect: "Reemplazar todo deja solo las entradas del archivo. Se elimina: {{loss}}.",
    loss: "{{entries}} y {{notes}}",
    noLoss: "nada",
  },
};
