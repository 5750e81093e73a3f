import type { app as english } from "@/i18n/resources/en/app";
import type { Translated } from "@/i18n/strings";

export const app: Translated<typeof english> = {
  common: {
    back: "Voltar",
    call: "Ligar",
    cancel: "Cancelar",
    delete: "Excluir",
    edit: "Editar",
    retry: "Tentar de novo",
    save: "Salvar",
    openSettings: "Abrir ajustes",
    openSettingsFailed: "Não foi possível abrir os ajustes do telefone. Abra-os pela tela inicial.",
    saveFailed: "Não foi possível salvar neste aparelho. Seu texto continua aqui.",
    deleteFailed: "Não foi possível excluir neste aparelho. Nada foi alterado.",
    failed: "Não deu certo.",
    tryAgain: "Tente de novo.",
    storageFull: "O armazenamento deste aparelho está cheio. Libere espaço e tente de novo.",
  },
  counts: {
    entries_one: "{{count}} registro",
    entries_many: "{{count}} registros",
    entries_other: "{{count}} registros",
    notes_one: "{{count}} nota",
    notes_many: "{{count}} notas",
    notes_other: "{{count}} notas",
    conflicts_one: "{{count}} conflito de código",
    conflicts_many: "{{count}} conflitos de código",
    conflicts_other: "{{count}} conflitos de código",
  },
  tabs: { dial: "Discar", list: "Lista", settings: "Ajustes" },
  settings: {
    language: "Idioma",
    systemLanguage: "Idioma do sistema",
    languageFailed: "Não foi possível salvar o idioma neste aparelho.",
    about: "Sobre",
    version: "Versão",
  },
};
