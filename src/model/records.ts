export interface EntryFields {
  code: string;
  name: string;
  phone: string;
  jobTitle: string | null;
  company: string | null;
}

export interface SpeedDial extends EntryFields {
  id: string;
  phoneDigits: string;
  sourceContactId: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface Note {
  id: string;
  speedDialId: string;
  text: string;
  isPinned: boolean;
  createdAt: string;
  updatedAt: string;
}

/** Where a note is typed: an entry's field for a new note, or the editor of one of its notes. */
export interface DraftPlace {
  /** The note's id for an edit, and the entry's for a new note. */
  id: string;
  speedDialId: string;
}

export function isForNewNote({ id, speedDialId }: DraftPlace): boolean {
  return id === speedDialId;
}

/** Text that was typed and not saved yet. */
export interface Draft extends DraftPlace {
  text: string;
}

export interface Settings {
  language?: string;
}

/** The sources of ids and times, which tests replace. */
export interface Stamps {
  newId(): string;
  now(): string;
}
