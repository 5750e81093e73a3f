import type { entries as english } from "@/i18n/resources/en/entries";
import type { Translated } from "@/i18n/strings";

export const entries: Translated<typeof english> = {
  fields: {
    code: "Código",
    name: "Nome",
    phone: "Telefone",
    jobTitle: "Cargo",
    company: "Empresa",
    note: "Nota",
  },
  faults: {
    codeRequired: "Digite um código",
    codeNotDigits: "Um código só pode ter dígitos",
    codeTooLong: "Um código pode ter no máximo {{limit}} dígitos",
    codeTaken: "O código {{code}} é usado por {{name}}",
    nameRequired: "Digite um nome",
    noteRequired: "Uma nota não pode ficar em branco",
    textTooLong: "Longo demais: {{length}} caracteres, e o limite é {{limit}}",
    phoneRequired: "Digite um número de telefone",
    phoneTooShort: "Um número precisa de pelo menos {{limit}} dígitos",
    phoneTooLong: "Longo demais: um número pode ter no máximo {{limit}} caracteres",
    phoneCharacter: "Um número não pode conter “{{character}}”",
    phoneSeveral: "Há mais de um número aqui. Deixe só um",
    phonePlus: "Um número só pode ter “+” no início",
  },
  list: {
    search: "Buscar",
    searchLabel: "Buscar por nome, número, cargo, empresa ou notas",
    clearSearch: "Limpar busca",
    noMatch: "Nenhum resultado para “{{query}}”",
  },
  edit: {
    newTitle: "Novo registro",
    title: "Editar registro",
    optional: "Opcional",
    noNumber: "Este contato não tem telefone. Digite um abaixo.",
    extensionHint: "O resto deste número, {{extension}}, será salvo como nota.",
    extensionNote: "Ramal: {{extension}}",
    discardTitle: "Descartar as alterações?",
    discardBody: "O que você digitou aqui não foi salvo.",
    discard: "Descartar",
    keepEditing: "Continuar editando",
  },
};
