/** What differs between a phone and a browser in the place where databases are kept. */
export interface DatabaseFolder {
  /** How many damaged databases fit beside the one in use. */
  mostSetAside: number;
  isSetAside(name: string): boolean;
  /** Marks a database as damaged, in one step, and leaves its files as they are. */
  setAside(name: string): void;
  /**
   * Whether a lack of room explains this failure. It tries a write, since the free space that
   * systems report includes some that apps cannot use.
   */
  lacksRoom(failure: unknown): Promise<boolean>;
  /** False when opening a database now would do lasting harm for lack of room. */
  isSafeToOpen(): Promise<boolean>;
}
