export const notes = {
  detail: {
    title: "Speed dial",
    source: "Source",
    picked: "Picked contact",
    typed: "Typed",
    deleteTitle: "Delete {{name}}?",
    deleteBody: "Code {{code}} will be free again. This can't be undone.",
    deleteWithNotes_one: "Its {{count}} note will be deleted too. This can't be undone.",
    deleteWithNotes_other: "Its {{count}} notes will be deleted too. This can't be undone.",
  },
  notes: {
    title: "Notes",
    new: "New note",
    placeholder: "Gate code, extension, order number…",
    add: "Add note",
    edit: "Edit note",
    delete: "Delete note",
    deleteTitle: "Delete this note?",
    draft: "Draft",
    edited: "{{date}} · edited",
  },
} as const;
