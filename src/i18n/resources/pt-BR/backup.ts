import type { backup as english } from "@/i18n/resources/en/backup";
import type { Translated } from "@/i18n/strings";

export const backup: Translated<typeof english> = {
  failure: {
    loadTitle: "Não foi possível abrir sua lista",
    unreadable: "A lista salva não pôde ser lida. Nada foi excluído.",
    newer:
      "Sua lista foi salva por uma versão mais nova do app. Atualize o app para abri-la. Nada foi alterado.",
    otherTab: "O app está aberto em outra aba. Feche-a e tente de novo.",
    crashTitle: "Algo deu errado",
    crash: "Esta tela não pôde ser exibida. Seus números e notas estão seguros.",
  },
  backup: {
    title: "Backup",
    about:
      "Sua lista fica neste aparelho, então exportar é o único backup. O arquivo não é criptografado.",
    export: "Exportar",
    import: "Importar",
    nothingToExport: "Nada para exportar",
    offered: "{{name}} foi entregue ao menu de compartilhar. Confira se chegou ao destino.",
    downloaded: "{{name}} foi entregue aos downloads do navegador.",
    kept: "Não é possível compartilhar neste aparelho. O arquivo fica guardado em {{location}}",
    oversize:
      "Este arquivo passa do limite de importação de {{limit}} MB, então o app não poderá lê-lo. Exclua algumas notas e exporte de novo.",
    exportFailed: "Não foi possível gravar o backup. Confira o espaço livre e tente de novo.",
    readFailed: "Não foi possível ler esse arquivo. Nada foi alterado.",
    invalid: "Não é um backup válido de discagem rápida",
    importing: "Importando…",
    importFailed:
      "Não foi possível salvar a importação neste aparelho. Nada foi alterado. Tente de novo.",
    result:
      "Importação concluída. Adicionados: {{added}}, substituídos: {{replaced}}, mantidos: {{kept}}, ignorados: {{skipped}}.",
    resultDeleted: "Registros anteriores excluídos: {{total}}.",
    resultSkippedNotes: "Notas ignoradas: {{total}}.",
  },
  refusals: {
    tooLarge: "O arquivo passa do limite de {{limit}} MB.",
    encoding: "O arquivo não é texto UTF-8. Salve-o com a codificação UTF-8.",
    notJson: "O arquivo está vazio, incompleto ou não é JSON em UTF-8.",
    format: "O arquivo não foi exportado por este app.",
    version: "A versão do arquivo não é 1. Se ele veio de um app mais novo, atualize este.",
    noList: "O arquivo não tem uma lista de registros.",
  },
  preview: {
    summary: "{{entries}}, {{conflicts}}",
    nothingValid: "O arquivo não tem nenhum registro válido.",
    skipped: "Ignorado: {{what}}",
    skipLine: "Registro {{position}}: {{reason}}",
    invalid: "{{field}} – {{fault}}",
    more: "…e mais {{total}}",
    notAnEntry: "não é uma discagem rápida",
    notANote: "uma nota não tem texto",
    notText: "o campo {{field}} não é texto",
    phoneAsNumber:
      "o telefone está escrito como número e pode ter perdido um 0 ou + inicial. Coloque-o entre aspas.",
    repeatedCode: "um registro anterior do arquivo tem o mesmo código",
    conflictChoice: "Quando um código já está em uso",
    keepExisting: "Manter o atual",
    useImported: "Substituir pelo importado",
    merge: "Mesclar",
    replaceAll: "Substituir tudo",
    mergeEffect: "Mesclar adiciona o arquivo à sua lista. Será excluído: {{loss}}.",
    replaceEffect: "Substituir tudo deixa só os registros do arquivo. Será excluído: {{loss}}.",
    loss: "{{entries}} e {{notes}}",
    noLoss: "nada",
  },
};
