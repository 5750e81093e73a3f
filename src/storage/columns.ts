import type { Note, SpeedDial } from "@/model/records";

export type ColumnKind = "text" | "optionalText" | "flag";

// The id comes first in each.

export const ENTRY_COLUMNS = {
  id: "text",
  code: "text",
  name: "text",
  phone: "text",
  phoneDigits: "text",
  jobTitle: "optionalText",
  company: "optionalText",
  sourceContactId: "optionalText",
  createdAt: "text",
  updatedAt: "text",
} satisfies Record<keyof SpeedDial, ColumnKind>;

export const NOTE_COLUMNS = {
  id: "text",
  speedDialId: "text",
  text: "text",
  isPinned: "flag",
  createdAt: "text",
  updatedAt: "text",
} satisfies Record<keyof Note, ColumnKind>;
