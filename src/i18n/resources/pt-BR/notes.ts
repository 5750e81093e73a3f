import type { notes as english } from "@/i18n/resources/en/notes";
import type { Translated } from "@/i18n/strings";

export const notes: Translated<typeof english> = {
  detail: {
    title: "Discagem rápida",
    source: "Origem",
    picked: "Contato escolhido",
    typed: "Digitado",
    deleteTitle: "Excluir {{name}}?",
    deleteBody: "O código {{code}} ficará livre. Não é possível desfazer.",
    deleteWithNotes_one: "{{count}} nota também será excluída. Não é possível desfazer.",
    deleteWithNotes_many: "As {{count}} notas também serão excluídas. Não é possível desfazer.",
    deleteWithNotes_other: "As {{count}} notas também serão excluídas. Não é possível desfazer.",
  },
  notes: {
    title: "Notas",
    new: "Nova nota",
    placeholder: "Senha do portão, ramal, pedido…",
    add: "Adicionar nota",
    edit: "Editar nota",
    delete: "Excluir nota",
    deleteTitle: "Excluir esta nota?",
    draft: "Rascunho",
    edited: "{{date}} · editada",
  },
};
