import type { Note, SpeedDial } from "@/model/records";

// The id comes first in each.

export const ENTRY_COLUMNS = [
  "id",
  "code",
  "name",
  "phone",
  "phoneDigits",
  "jobTitle",
  "company",
  "sourceContactId",
  "createdAt",
  "updatedAt",
] satisfies (keyof SpeedDial)[];

export const NOTE_COLUMNS = [
  "id",
  "speedDialId",
  "text",
  "isPinned",
  "createdAt",
  "updatedAt",
] satisfies (keyof Note)[];
