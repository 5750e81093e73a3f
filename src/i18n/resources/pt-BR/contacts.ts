import type { contacts as english } from "@/i18n/resources/en/contacts";
import type { Translated } from "@/i18n/strings";

export const contacts: Translated<typeof english> = {
  add: {
    empty: "Nenhuma discagem rápida",
    button: "Adicionar",
    title: "Adicionar discagem rápida",
    pick: "Escolher dos contatos",
    number: "Adicionar número",
    manually: "Digitar o número",
    chooseNumber: "Escolha um número",
    extension: "ramal {{extension}}",
    denied:
      "A permissão de Contatos serve apenas para copiar o contato que você escolher. Seus contatos nunca são alterados.",
    unavailable: "Para escolher um contato é preciso um telefone. Aqui você pode digitar o número.",
    failed: "Não foi possível abrir seus contatos. Tente de novo ou digite o número.",
  },
  numberLabel: {
    home: "Casa",
    work: "Trabalho",
    mobile: "Celular",
    main: "Principal",
    other: "Outro",
    workMobile: "Celular do trabalho",
    companyMain: "Central da empresa",
    assistant: "Assistente",
    callback: "Retorno de chamada",
    car: "Carro",
    faxHome: "Fax de casa",
    faxWork: "Fax do trabalho",
    otherFax: "Outro fax",
    pager: "Pager",
    workPager: "Pager do trabalho",
    radio: "Rádio",
    telex: "Telex",
    ttyTdd: "Telefone de texto (TTY)",
    isdn: "ISDN",
    mms: "MMS",
  },
};
