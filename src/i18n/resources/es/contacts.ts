import type { contacts as english } from "@/i18n/resources/en/contacts";
import type { Translated } from "@/i18n/strings";

export const contacts: Translated<typeof english> = {
  add: {
    empty: "Aún no hay números rápidos",
    button: "Añadir",
    title: "Añadir un número rápido",
    pick: "Elegir de contactos",
    number: "Añadir número",
    manually: "Añadir número a mano",
    chooseNumber: "Elige un número",
    extension: "ext. {{extension}}",
    denied:
      "El permiso de Contactos solo se usa para copiar el contacto que elijas. Tus contactos nunca se modifican.",
    unavailable: "Para elegir un contacto hace falta un teléfono. Aquí puedes escribir el número.",
    failed: "No se pudieron abrir tus contactos. Inténtalo de nuevo o escribe el número.",
  },
  numberLabel: {
    home: "Casa",
    work: "Trabajo",
    mobile: "Móvil",
    main: "Principal",
    other: "Otro",
    workMobile: "Móvil del trabajo",
    companyMain: "Principal de la empresa",
    assistant: "Asistente",
    callback: "Devolución de llamada",
    car: "Automóvil",
    faxHome: "Fax de casa",
    faxWork: "Fax del trabajo",
    otherFax: "Otro fax",
    pager: "Buscapersonas",
    workPager: "Buscapersonas del trabajo",
    radio: "Radio",
    telex: "Télex",
    ttyTdd: "Teléfono de texto (TTY)",
    isdn: "RDSI",
    mms: "MMS",
  },
};
