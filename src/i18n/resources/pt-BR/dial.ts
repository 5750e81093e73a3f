import type { dial as english } from "@/i18n/resources/en/dial";
import type { Translated } from "@/i18n/strings";

export const dial: Translated<typeof english> = {
  dial: {
    prompt: "Digite um código",
    full: "Até {{limit}} dígitos",
    clear: "Limpar",
    backspace: "Apagar dígito",
    exact: "Exato",
    closest: "Próximo",
    exactLabel: "Ligar para {{name}}, resultado exato",
    closestLabel: "Ligar para {{name}}, resultado mais próximo",
    exactSpoken: "{{name}}, resultado exato para {{code}}",
    closestSpoken: "{{name}}, resultado mais próximo para {{code}}",
    rowLabel: "Ligar para {{name}}, código {{code}}",
    noMatch: "Nenhum código corresponde a {{code}}",
    noMatchSpoken: "Nada encontrado para {{code}}",
    create: "Criar discagem rápida com o código {{code}}",
    openDialer: "Abrir o discador do telefone",
    importHint: "Telefone novo? Importe um backup",
    lastCall: "Última ligação",
    lastCallLabel: "Última ligação: {{name}}. Abrir registro",
    allNotes: "Ver todas as notas ({{total}})",
  },
  calling: {
    denied: "Conceda a permissão de Telefone para ligar com um toque",
    unsupported: "Este aparelho não faz ligações",
    failed: "A ligação não foi iniciada. Toque de novo para tentar.",
  },
};
