import type { Draft, DraftPlace, Note, Settings, SpeedDial } from "@/model/records";

export interface Contents {
  entries: SpeedDial[];
  /** In the order they were first stored. */
  notes: Note[];
  drafts: Draft[];
  settings: Settings;
}

/** One atomic write. Its parts apply in the order listed; a put adds or updates by id. */
export interface Change {
  deleteAllEntries?: boolean;
  deleteEntries?: readonly SpeedDial[];
  putEntries?: readonly SpeedDial[];
  deleteNotes?: readonly Note[];
  putNotes?: readonly Note[];
  deleteDrafts?: readonly DraftPlace[];
  /** A draft goes with its note or entry, and one whose note or entry is gone is not stored. */
  putDrafts?: readonly Draft[];
  putSettings?: Settings;
}

/** Hears the share of a change's rows that is written so far, up to 1. */
export type OnProgress = (fraction: number) => void;

/** Calls must not overlap: they share one connection. The store queues them. */
export interface Storage {
  load(): Promise<Contents>;
  /** Stores all of the change, or rejects and stores none of it. */
  commit(change: Change, onProgress?: OnProgress): Promise<void>;
}

export class NewerDatabaseError extends Error {
  constructor(readonly version: number) {
    super(`The database has schema version ${version}`);
  }
}
