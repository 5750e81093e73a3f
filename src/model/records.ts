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
  createdAt: string;
  updatedAt: string;
}

export interface Settings {
  language?: string;
}

/** The sources of ids and times, which tests replace. */
export interface Stamps {
  newId(): string;
  now(): string;
}
