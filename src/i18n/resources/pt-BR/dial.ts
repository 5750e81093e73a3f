import type { dial as english } from "@/i18n/resources/en/dial";
import type { Translated } from "@/i18n/strings";

export const dial: Translated<typeof english> = {
  dial: {
    prompt: "Digite um código",
    full: "Até {{limit}} dígitos",
    clear: "Limpar",
    backspace: "Apagar dígito",
    exact: "Exato",
    closest: "Parecido",
    exactLabel: "Ligar para {{name}}, resultado exato",
    closestLabel: "Ligar para {{name}}, resultado mais próximo",
    exactSpoken: "{{name}}, resultado exato para {{code}}",
    closestSpoken: "{{name}}, resultado mais próximo para {{code}}",
    rowLabel: "Ligar para {{name}}, código {{code}}",
    noMatch: "Nenhum código corresponde a {{code}}",
    noMatchSpoken: "Nada encontrado para {{code}}",
    create: "Criar registro com o código {{code}}",
    importHint: "Telefone novo? Importe um backup",
    lastCall: "Última ligação",
    slip: "Você quis dizer {{code}}, {{name}}?",
    emergency: "Emergência {{number}}",
    opensDialer: "Abre o app Telefone",
    emergencyLabel: "Emergência {{number}}: abrir o app Telefone",
    codeLabel: "Digitar o código {{code}}, {{name}}",
    lastCallLabel: "Última ligação: {{name}}. Digitar o código {{code}}",
    addNote: "Adicionar nota",
    opensEntry: "Abre o registro",
    more: "Mais {{total}}",
  },
  calling: {
    denied: "Conceda a permissão de Telefone para ligar com um toque",
    unsupported: "Este aparelho não faz ligações",
    notCalled: "Ligação não feita: {{name}}",
    tryAgain: "Tentar de novo",
  },
};
